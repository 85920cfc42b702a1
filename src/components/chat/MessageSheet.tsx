import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useAccount, useIdentify } from '../../hooks/contexts';
import type { ShownMessage } from '../../stores/writes/chat';
import { confirm, copyText, type MenuItem, MenuRows, Stack, toast, Txt } from '../common';
import { showPeople } from '../people/PeopleRows';
import type { useChatPlace } from './chatContext';
import { EmojiPicker } from './EmojiPicker';
import { useSummary } from './useSummary';

interface Props {
  message: ShownMessage;
  place: ReturnType<typeof useChatPlace>;
}

export function MessageSheet({
  message,
  place: { conversationId, crewId, writable, moderates, leadsRun, compose },
}: Props) {
  const navigation = useNavigation();
  const { outbox, userId } = useAccount();
  const { id: messageId, senderId, reactions } = message;
  const { name } = useIdentify()(senderId);
  const text = useSummary()(message);
  const [own, isText, answerable] = [senderId === userId, message.kind === 'text', writable && !message.unsent];

  function addToDetails(crewId: string) {
    void outbox.add({ kind: 'run.addToDetails', crewId, runId: conversationId, messageId, name, text });
    toast(t('chat.addedToDetails'));
  }
  const showReactions = () =>
    showPeople(
      t('chat.reactions'),
      reactions.map(({ userId, emoji }) => ({ userId, trail: <Txt kind="emoji">{emoji}</Txt> })),
    );
  const askToDelete = () =>
    confirm({ title: t('chat.deleteTitle'), body: t('chat.deleteBody'), yes: t('chat.delete'), danger: true }, () =>
      message.unsent?.refusal
        ? outbox.discard(message.unsent)
        : outbox.add({ kind: 'chat.delete', conversationId, messageId }),
    );

  const items: MenuItem[] = [
    answerable && {
      icon: 'arrow-undo-outline',
      title: t('chat.reply'),
      onPress: () => compose({ mode: 'reply', message }),
    },
    leadsRun &&
      isText &&
      !message.unsent &&
      !!crewId && { icon: 'document-text-outline', title: t('chat.addToDetails'), onPress: () => addToDetails(crewId) },
    isText && { icon: 'copy-outline', title: t('common.copy'), onPress: () => copyText(text) },
    own &&
      isText &&
      writable &&
      !message.unsent?.refusal && {
        icon: 'create-outline',
        title: t('common.edit'),
        onPress: () => compose({ mode: 'edit', message }),
      },
    reactions.length > 0 && { icon: 'happy-outline', title: t('chat.whoReacted'), onPress: showReactions },
    !own &&
      !!senderId && {
        icon: 'flag-outline',
        title: t('people.report'),
        onPress: () => navigation.navigate('Report', { userId: senderId, messageId }),
      },
    (own || moderates) && { icon: 'trash-outline', tone: 'error', title: t('chat.delete'), onPress: askToDelete },
  ];

  return (
    <Stack gap="sm">
      <Txt tone="quiet" numberOfLines={2}>
        {name}: {text}
      </Txt>
      {answerable && <EmojiPicker message={message} />}
      <MenuRows items={items} />
    </Stack>
  );
}
