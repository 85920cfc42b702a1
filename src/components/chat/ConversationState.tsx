import type { Conversation } from '@chatpace/contract';
import { t } from 'i18next';
import { useMe } from '../../hooks/contexts';
import { useMuteOf } from '../../hooks/conversations';
import { useToday } from '../../hooks/useNow';
import { dayLabel } from '../../utils/days';
import { clockLabel, dayOf } from '../../utils/zonedTime';
import { Icon, Stack, Txt, UnreadBadge } from '../common';

/** For the end of a list row: when the last message came, whether it is muted, and how much is unread. */
export function ConversationState({ conversation: { id, lastMessage, unreadCount } }: { conversation: Conversation }) {
  const { timeZone } = useMe();
  const today = useToday(timeZone);
  const mute = useMuteOf()(id);
  const day = lastMessage && dayOf(lastMessage.createdAt, timeZone);

  return (
    <Stack gap="xs" style={{ alignItems: 'flex-end' }}>
      {!!day && (
        <Txt kind="caption" tone="quiet">
          {day === today ? clockLabel(lastMessage.createdAt, timeZone) : dayLabel(day, today)}
        </Txt>
      )}
      <Stack row gap="xs">
        {mute && (
          <Icon name="notifications-off-outline" tone="quiet" scale="sm" label={t(`mutes.states.${mute.level}`)} />
        )}
        <UnreadBadge count={unreadCount} />
      </Stack>
    </Stack>
  );
}
