import { spellMentions } from '@chatpace/contract';
import { useNavigation, useRoute } from '@react-navigation/native';
import { t } from 'i18next';
import { useStore } from 'zustand';
import { useAccount, useIdentify } from '../../hooks/contexts';
import type { Area, Entry } from '../../stores/writes';
import { Button, copyText, Fact, Stack, Txt } from '../common';
import { Strip } from './Strip';

const TYPED_FIELDS = ['body', 'title', 'name', 'location', 'paceNote', 'note', 'details', 'sourceUrl', 'reason'];

function fieldsOf(entry: Entry): Record<string, unknown> {
  if ('changes' in entry) return entry.changes;
  if (entry.kind === 'chat.send') return entry.message;
  if (entry.kind === 'chat.edit') return { body: entry.body };
  if (entry.kind === 'run.create') return entry.run;
  if (entry.kind === 'race.create') return entry.race;
  if (entry.kind === 'spot.create') return entry.spot;
  return entry.kind === 'profile.report' ? entry.report : {};
}

/** What the user typed into a write, which must not be lost with it. */
const typedIn = (entry: Entry) =>
  TYPED_FIELDS.map((field) => fieldsOf(entry)[field])
    .filter(Boolean)
    .join('\n');

/** Shows the oldest write that the server refused, until it is sent again or discarded. */
export function RefusedWrites({ conversationId }: { conversationId?: string }) {
  const navigation = useNavigation();
  const onForm = useRoute().name.endsWith('Form');
  const identify = useIdentify();
  const { outbox } = useAccount();
  const entry = useStore(outbox.store, ({ entries }) =>
    entries.find((each) => each.refusal && !(each.kind === 'chat.send' && each.conversationId === conversationId)),
  );
  if (!entry || onForm) return null;

  const typed = spellMentions(typedIn(entry) ?? '', (id) => identify(id).name);
  const action = (title: string, onPress: () => void) => (
    <Button look="bare" height="small" title={title} onPress={onPress} />
  );
  return (
    <Strip>
      <Fact
        icon="alert-circle"
        tone="error"
        text={`${t(`common.refused.${entry.kind.split('.')[0] as Area}`)} ${entry.refusal}`}
      />
      {!!typed && (
        <Txt kind="note" numberOfLines={2}>
          {typed}
        </Txt>
      )}
      <Stack row gap="xl">
        {action(t('common.retry'), () => outbox.retry(entry.entryId))}
        {entry.kind === 'run.create'
          ? action(t('common.edit'), () =>
              navigation.navigate('RunForm', { crewId: entry.crewId, refused: { ...entry.run, id: entry.runId } }),
            )
          : !!typed && action(t('common.copy'), () => copyText(typed))}
        {action(t('common.discard'), () => void outbox.discard(entry))}
      </Stack>
    </Strip>
  );
}
