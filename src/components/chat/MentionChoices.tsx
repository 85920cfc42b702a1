import { t } from 'i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useMe } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { size } from '../../theme';
import { fold } from '../../utils/fold';
import { whenLabel } from '../../utils/runLabels';
import { Card, ListRow } from '../common';
import { Avatar } from '../people/Avatar';
import type { Mentionable } from './useMentionable';

/** Two people of one name are told apart by when they joined. */
export function MentionChoices({ people, onPick }: { people: Mentionable[]; onPick: (person: Mentionable) => void }) {
  const { timeZone } = useMe();
  const now = useNow();
  const noteOn = ({ name, joinedAt }: Mentionable) =>
    joinedAt && people.filter((other) => fold(other.name) === fold(name)).length > 1
      ? t('chat.joined', { when: whenLabel(joinedAt, timeZone, now) })
      : null;

  return (
    <Card rows role="group" aria-label={t('chat.mention')} style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {people.map((person) => (
          <ListRow
            key={person.userId}
            lead={<Avatar userId={person.userId} />}
            title={person.name}
            note={noteOn(person)}
            onPress={() => onPick(person)}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1 }, list: { maxHeight: 3.5 * size.control.medium } });
