import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIdentify, useMe } from '../../hooks/contexts';
import type { ShownMessage } from '../../stores/writes/chat';
import { size, space } from '../../theme';
import { dotted } from '../../utils/dotted';
import { clockLabel } from '../../utils/zonedTime';
import { Tap, Txt } from '../common';
import { Avatar } from '../people/Avatar';
import { useShowPerson } from '../people/PersonSheet';
import { isCard } from './chatRows';
import { Dividers } from './Dividers';
import { Holdable } from './Holdable';
import { MessageContent } from './MessageContent';
import { Placeholder } from './Placeholder';
import { Reactions } from './Reactions';
import { RefusedMessage } from './RefusedMessage';
import { useActivityOf } from './useActivityOf';

interface Props {
  message: ShownMessage;
  newDay: string | null;
  startsGroup: boolean;
  firstUnread: boolean;
  /** Its sender is blocked. */
  hidden: boolean;
}

export const MessageRow = memo(function MessageRow({ message, newDay, startsGroup, firstUnread, hidden }: Props) {
  const me = useMe();
  const activityOf = useActivityOf();
  const showPerson = useShowPerson();
  const { senderId, kind, unsent } = message;
  const { name } = useIdentify()(senderId);
  const card = isCard(message);
  const onRight = senderId === me.id && !card;
  const headed = startsGroup || firstUnread;
  const byline = card
    ? t(kind === 'runCard' ? `chat.posted.${activityOf(message)}` : 'chat.sharedRace', {
        name: senderId === me.id ? t('common.you') : name,
      })
    : !onRight && name;

  return (
    <View style={styles.row}>
      {(!!newDay || firstUnread) && <Dividers day={newDay} unread={firstUnread} />}
      <View style={[styles.line, headed && styles.headed]}>
        <View style={styles.gutter}>
          {headed && !onRight && (
            <Tap label={name} onPress={() => showPerson(senderId)}>
              <Avatar userId={senderId} />
            </Tap>
          )}
        </View>
        <View style={[styles.column, onRight && styles.onRight, !onRight && !card && styles.inset]}>
          {headed && (
            <Txt kind="caption" tone="quiet" onPress={onRight ? undefined : () => showPerson(senderId)}>
              {dotted(byline, clockLabel(message.createdAt, me.timeZone))}
            </Txt>
          )}
          {message.deletedAt || hidden ? (
            <Placeholder
              icon={message.waiting ? 'time-outline' : 'ban-outline'}
              text={t(message.deletedAt ? 'chat.deleted' : 'chat.blocked')}
            />
          ) : (
            <Holdable message={message} style={card ? styles.card : styles.bubble}>
              <MessageContent message={message} own={onRight} />
            </Holdable>
          )}
          {message.reactions.length > 0 && !hidden && <Reactions message={message} />}
          {!!unsent?.refusal && <RefusedMessage entry={unsent} />}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md },
  line: { flexDirection: 'row', paddingTop: space.xs },
  headed: { paddingTop: space.md },
  gutter: { width: size.touch },
  column: { flex: 1, alignItems: 'flex-start', gap: space.hair },
  onRight: { alignItems: 'flex-end' },
  inset: { paddingRight: space.wide },
  card: { alignSelf: 'stretch' },
  bubble: { maxWidth: '100%' },
});
