import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { ConversationState } from '../../components/chat/ConversationState';
import { useSummary } from '../../components/chat/useSummary';
import { Blank, Button, List, Unloaded } from '../../components/common';
import { showPersonPicker } from '../../components/people/PersonPicker';
import { PersonRow } from '../../components/people/PersonRow';
import { Screen } from '../../components/shell/Screen';
import { useAccount } from '../../hooks/contexts';
import { peerIn, useConversations } from '../../hooks/conversations';
import { byLatestMessage } from '../../stores/keepWarm';

export function InboxScreen() {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const summarise = useSummary();
  const { conversations, query } = useConversations();
  const dms = conversations.filter(({ type, lastMessage }) => type === 'dm' && lastMessage).sort(byLatestMessage);
  const start = () => showPersonPicker(t('chat.newMessage'), (userId) => navigation.navigate('Dm', { userId }));

  return (
    <Screen
      title={t('common.tabs.Inbox')}
      onBack={null}
      action={dms.length > 0 && { icon: 'create-outline', label: t('chat.newMessage'), onPress: start }}
    >
      {query.isPending && <Unloaded shape="rows" failure={query.failureReason} />}
      {!query.isPending && dms.length === 0 && (
        <Blank icon="chatbubble-outline" text={t('chat.emptyInbox')} note={t('chat.emptyInboxNote')}>
          <Button title={t('chat.newMessage')} onPress={start} />
        </Blank>
      )}
      {dms.length > 0 && (
        <List
          query={query}
          data={dms}
          keyExtractor={(dm) => dm.id}
          renderItem={({ item: dm }) => (
            <PersonRow
              userId={peerIn(dm, userId)}
              note={dm.lastMessage && summarise(dm.lastMessage, dm.lastMessage.senderId === userId)}
              trail={<ConversationState conversation={dm} />}
              onPress={() => navigation.navigate('Dm', { conversationId: dm.id })}
            />
          )}
        />
      )}
    </Screen>
  );
}
