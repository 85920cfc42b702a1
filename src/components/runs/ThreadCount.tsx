import { t } from 'i18next';
import { Fact } from '../common';

export function ThreadCount({ count }: { count: number }) {
  return count > 0 && <Fact icon="chatbubble-outline" tone="accentText" text={t('runs.threadCount', { count })} />;
}
