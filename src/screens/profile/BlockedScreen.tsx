import { t } from 'i18next';
import { Blank, Button, Scroll, Unloaded } from '../../components/common';
import { PeopleRows } from '../../components/people/PeopleRows';
import { Screen } from '../../components/shell/Screen';
import { useAccount } from '../../hooks/contexts';
import { useBlocked } from '../../hooks/conversations';

export function BlockedScreen() {
  const { outbox } = useAccount();
  const { blocked, query } = useBlocked();
  const rows = blocked.map((person) => ({
    userId: person.id,
    action: (
      <Button
        look="grey"
        height="small"
        title={t('people.unblock')}
        onPress={() => void outbox.add({ kind: 'profile.block', person, on: false })}
      />
    ),
  }));

  return (
    <Screen title={t('profile.blocked')}>
      {rows.length > 0 && (
        <Scroll>
          <PeopleRows rows={rows} />
        </Scroll>
      )}
      {rows.length === 0 &&
        (query.isPending ? (
          <Unloaded shape="rows" failure={query.failureReason} />
        ) : (
          <Blank icon="ban-outline" text={t('profile.noBlocks')} note={t('profile.noBlocksNote')} />
        ))}
    </Screen>
  );
}
