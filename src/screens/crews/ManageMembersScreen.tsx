import { api } from '@chatpace/contract';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { View } from 'react-native';
import { Button, confirm, RoundButton, showMenu, toast } from '../../components/common';
import { MemberList } from '../../components/crews/MemberList';
import { useRenewInvite } from '../../components/crews/useRenewInvite';
import { PeopleSection } from '../../components/people/PeopleSection';
import { Screen } from '../../components/shell/Screen';
import type { ScreenProps } from '../../config/routes';
import { useAccount, useCrew, useIdentify } from '../../hooks/contexts';
import { changeCrew } from '../../hooks/crews';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { refreshCrew } from '../../stores/serverEvents';
import { space } from '../../theme';

export function ManageMembersScreen({ navigation }: ScreenProps<'ManageMembers'>) {
  const account = useAccount();
  const identify = useIdentify();
  const { id, name } = useCrew();
  const { data: removedIds = [] } = useQuery(account.queries.removals(id));
  const renew = useRenewInvite();
  const named = (userId: string) => ({ name: identify(userId).name });

  const transfer = useOnlineAction(
    (ownerId: string) => changeCrew(account, id, { ownerId }).then(() => navigation.goBack()),
    toast,
  );
  const lift = useOnlineAction(
    (userId: string) => account.call(api.liftRemoval, { params: { id, userId } }).then(() => refreshCrew(account, id)),
    toast,
  );
  const remove = useOnlineAction(async (userId: string) => {
    await account.call(api.removeMember, { params: { id, userId } });
    refreshCrew(account, id);
    confirm(
      {
        title: t('crews.invite.renewTitle'),
        body: t('crews.manage.renewBody', named(userId)),
        yes: t('crews.invite.renew'),
        no: t('crews.manage.keepLink'),
      },
      renew.run,
    );
  }, toast);

  function showActions(userId: string) {
    const ask = (what: 'transfer' | 'remove', act: (userId: string) => void) => () =>
      confirm(
        {
          title: t(`crews.manage.${what}Title`, named(userId)),
          body: t(`crews.manage.${what}Body`),
          yes: t(`crews.manage.${what}`),
          danger: true,
        },
        () => act(userId),
      );
    showMenu(identify(userId).name, [
      { icon: 'key-outline', title: t('crews.manage.transfer'), onPress: ask('transfer', transfer.run) },
      {
        icon: 'person-remove-outline',
        tone: 'error',
        title: t('crews.manage.remove'),
        onPress: ask('remove', remove.run),
      },
    ]);
  }

  const removed = removedIds.map((userId) => ({
    userId,
    action: <Button look="grey" height="small" title={t('crews.manage.lift')} onPress={() => lift.run(userId)} />,
  }));

  return (
    <Screen title={t('crews.manage.title')} subtitle={name}>
      <MemberList
        top={
          <View style={removed.length > 0 && { paddingBottom: space.lg }}>
            <PeopleSection title={t('crews.manage.removed')} rows={removed} />
          </View>
        }
        actionFor={({ userId, role }) =>
          role !== 'owner' && (
            <RoundButton
              icon="ellipsis-horizontal"
              label={t('crews.manage.one', named(userId))}
              onPress={() => showActions(userId)}
            />
          )
        }
      />
    </Screen>
  );
}
