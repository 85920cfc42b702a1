import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAccount, useIdentify, useMe } from '../../hooks/contexts';
import { useConversations } from '../../hooks/conversations';
import { useNow } from '../../hooks/useNow';
import { size } from '../../theme';
import { compareNames, fold, hasWordStarting } from '../../utils/fold';
import { whenLabel } from '../../utils/runLabels';
import { Card, ListRow } from '../common';
import { Avatar } from '../people/Avatar';
import { useChatPlace } from './chatContext';

const MOST_SHOWN = 20;

/** The people here whose names fit what was typed after an "@". Two of one name are told apart by when they joined. */
export function MentionChoices({ typed, onPick }: { typed: string; onPick: (userId: string) => void }) {
  const { conversationId, crewId } = useChatPlace();
  const identify = useIdentify();
  const me = useMe();
  const now = useNow();
  const members = useQuery({ ...useAccount().queries.members(crewId ?? ''), enabled: crewId !== null }).data;
  const peers = useConversations().conversations.find(({ id }) => id === conversationId)?.memberIds ?? [];

  const fitting = (members ?? peers.map((userId) => ({ userId, joinedAt: null })))
    .map((person) => ({ ...person, name: identify(person.userId).name }))
    .filter(({ userId, name }) => userId !== me.id && hasWordStarting(name, typed))
    .sort((a, b) => compareNames(a.name, b.name))
    .slice(0, MOST_SHOWN);
  if (fitting.length === 0) return null;
  const isShared = (name: string) => fitting.filter((other) => fold(other.name) === fold(name)).length > 1;

  return (
    <Card rows role="group" aria-label={t('chat.mention')}>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {fitting.map(({ userId, name, joinedAt }) => (
          <ListRow
            key={userId}
            lead={<Avatar userId={userId} />}
            title={name}
            note={joinedAt && isShared(name) ? t('chat.joined', { when: whenLabel(joinedAt, me.timeZone, now) }) : null}
            onPress={() => onPick(userId)}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ list: { maxHeight: 3 * size.control.medium } });
