import { t } from 'i18next';
import { CrewChat } from '../../components/chat/CrewChat';
import { CrewTabScreen } from '../../components/crews/CrewTabScreen';
import { OnlineDot } from '../../components/people/OnlineDot';
import { showPeople } from '../../components/people/PeopleRows';
import { useAccount, useCrew } from '../../hooks/contexts';
import { useMemberIds } from '../../hooks/crews';
import { useLive } from '../../hooks/useLive';

export function CrewChatScreen() {
  const { id, conversationId } = useCrew();
  const { userId } = useAccount();
  const connected = useLive((live) => live.connection === 'online');
  const online = useLive((live) => live.online);
  const here = useMemberIds(id).filter((memberId) => memberId === userId || online.includes(memberId));

  const presence = connected &&
    here.length > 0 && {
      subtitle: t('chat.online', { count: here.length }),
      mark: <OnlineDot />,
      onPressTitle: () =>
        showPeople(
          t('chat.onlineNow'),
          here.map((userId) => ({ userId })),
        ),
    };
  return (
    <CrewTabScreen conversationId={conversationId} {...presence}>
      <CrewChat conversationId={conversationId} emptyText={t('chat.emptyCrew')} />
    </CrewTabScreen>
  );
}
