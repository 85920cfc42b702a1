import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { Chat } from '../../components/chat/Chat';
import { Unloaded } from '../../components/common';
import { useMuteControl } from '../../components/people/MuteSheet';
import { OnlineDot } from '../../components/people/OnlineDot';
import { useShowPerson } from '../../components/people/PersonSheet';
import { Screen } from '../../components/shell/Screen';
import type { ScreenProps } from '../../config/routes';
import { useAccount, useIdentify } from '../../hooks/contexts';
import { dmWith, peerIn, useConversations } from '../../hooks/conversations';
import { useLive } from '../../hooks/useLive';
import { FLEETING } from '../../services/queries';

export function DmScreen({ route: { params } }: ScreenProps<'Dm'>) {
  const account = useAccount();
  const showPerson = useShowPerson();
  const muteControl = useMuteControl();
  const { conversations, query } = useConversations();

  const wantedId = 'userId' in params ? params.userId : '';
  const opening = useQuery({
    queryKey: ['dm', wantedId],
    queryFn: () => dmWith(account, wantedId),
    enabled: wantedId !== '',
    ...FLEETING,
  });
  const conversationId = 'conversationId' in params ? params.conversationId : opening.data;
  const dm = conversations.find(({ id }) => id === conversationId);
  const peerId = dm ? peerIn(dm, account.userId) : wantedId;
  const { name } = useIdentify()(peerId);
  const online = useLive((live) => live.online.includes(peerId ?? ''));

  return (
    <Screen
      title={dm || wantedId ? name : t('common.tabs.Inbox')}
      subtitle={online ? t('common.online') : undefined}
      mark={<OnlineDot />}
      onPressTitle={() => showPerson(peerId)}
      conversationId={conversationId}
      action={dm && { ...muteControl(dm.id, name), label: t('mutes.mute') }}
    >
      {dm ? (
        <Chat
          key={dm.id}
          conversationId={dm.id}
          crewId={null}
          writable={dm.writable}
          moderates={false}
          leadsRun={false}
          emptyText={t('chat.emptyDm', { name })}
        />
      ) : (
        <Unloaded shape="chat" failure={opening.failureReason ?? query.failureReason} />
      )}
    </Screen>
  );
}
