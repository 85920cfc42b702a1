import { LIMITS } from '@chatpace/contract';
import { t } from 'i18next';
import { Badge } from './Badge';

export function UnreadBadge({ count = 0 }: { count?: number }) {
  return (
    count > 0 && (
      <Badge
        text={count >= LIMITS.unread ? t('common.manyUnread') : String(count)}
        label={t('common.unread', { count })}
      />
    )
  );
}
