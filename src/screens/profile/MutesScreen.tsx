import { t } from 'i18next';
import { Blank, List, ListRow, Unloaded } from '../../components/common';
import { useMuteControl } from '../../components/people/MuteSheet';
import { Screen } from '../../components/shell/Screen';
import { useAccount, useIdentify } from '../../hooks/contexts';
import { peerIn, useConversations } from '../../hooks/conversations';
import { useCrews } from '../../hooks/crews';

export function MutesScreen() {
  const { userId } = useAccount();
  const identify = useIdentify();
  const muteControl = useMuteControl();
  const { data: crews = [] } = useCrews();
  const { conversations, query } = useConversations();
  const rows = [
    ...crews.map(({ conversationId, name }) => ({ id: conversationId, name })),
    ...conversations
      .filter((dm) => peerIn(dm, userId) && dm.lastMessage)
      .map((dm) => ({ id: dm.id, name: identify(peerIn(dm, userId)).name })),
  ];

  return (
    <Screen title={t('mutes.screen')}>
      {rows.length > 0 && (
        <List
          query={query}
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item: { id, name } }) => <ListRow title={name} {...muteControl(id, name)} />}
        />
      )}
      {rows.length === 0 &&
        (query.isPending ? (
          <Unloaded shape="rows" failure={query.failureReason} />
        ) : (
          <Blank icon="notifications-off-outline" text={t('mutes.empty')} note={t('mutes.emptyNote')} />
        ))}
    </Screen>
  );
}
