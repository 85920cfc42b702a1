import { api, crewPagePath, zoneLabel } from '@chatpace/contract';
import { t } from 'i18next';
import { Card, confirm, Fact, ListRow, Scroll, Section, Stack, toast, Txt } from '../../components/common';
import { InviteCard } from '../../components/crews/InviteCard';
import { VisibilitySettings } from '../../components/crews/VisibilitySettings';
import { useMuteControl } from '../../components/people/MuteSheet';
import { Screen } from '../../components/shell/Screen';
import type { ScreenProps } from '../../config/routes';
import { useAccount, useCrew, useDevice, useIdentify } from '../../hooks/contexts';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { applyCrewGone } from '../../stores/serverEvents';

export function CrewSettingsScreen({ navigation, route: { params } }: ScreenProps<'CrewSettings'>) {
  const { serverUrl, share } = useDevice();
  const account = useAccount();
  const crew = useCrew();
  const owner = useIdentify()(crew.ownerId);
  const mute = useMuteControl()(crew.conversationId, crew.name);
  const owns = crew.ownerId === account.userId;
  const isPublic = crew.visibility === 'public';

  const leave = useOnlineAction(async () => {
    await account.call(api.removeMember, { params: { id: crew.id, userId: account.userId } });
    navigation.popTo('Home');
    applyCrewGone(account, crew.id);
  }, toast);
  const askToLeave = () =>
    owns
      ? confirm(
          { title: t('crews.leave.ownerTitle'), body: t('crews.leave.ownerBody'), yes: t('crews.manage.title') },
          () => navigation.navigate('ManageMembers', params),
        )
      : confirm(
          {
            title: t('crews.leave.title', { name: crew.name }),
            body: t('crews.leave.body'),
            yes: t('crews.leave.action'),
            danger: true,
          },
          leave.run,
        );

  return (
    <Screen title={t('crews.settings')} subtitle={crew.name}>
      <Scroll>
        {owns ? (
          <>
            <VisibilitySettings />
            <Section title={t('crews.invite.title')}>
              <InviteCard />
            </Section>
          </>
        ) : (
          <Stack gap="sm">
            <Txt kind="title">{crew.name}</Txt>
            {!!crew.description && <Txt>{crew.description}</Txt>}
            <Fact
              icon={isPublic ? 'globe-outline' : 'lock-closed-outline'}
              text={t(`crews.forMembers.${crew.visibility}`, { name: owner.name })}
            />
            <Fact icon="time-outline" text={t('runs.form.crewTime', { zone: zoneLabel(crew.timeZone) })} />
          </Stack>
        )}
        <Card rows>
          {owns && (
            <ListRow
              opens
              icon="create-outline"
              title={t('crews.details')}
              note={t('crews.detailsNote')}
              onPress={() => navigation.navigate('CrewDetails', params)}
            />
          )}
          {owns && (
            <ListRow
              opens
              icon="people-outline"
              title={t('crews.manage.title')}
              note={t('crews.manage.note')}
              onPress={() => navigation.navigate('ManageMembers', params)}
            />
          )}
          {isPublic && (
            <ListRow
              icon="share-outline"
              title={t('crews.page.share')}
              onPress={() => void share(serverUrl + crewPagePath(crew.slug ?? ''))}
            />
          )}
          <ListRow title={t('mutes.mute')} {...mute} />
        </Card>
        <Card rows>
          {crew.memberCount > 1 && (
            <ListRow tone="error" icon="exit-outline" title={t('crews.leave.action')} onPress={askToLeave} />
          )}
          {owns && (
            <ListRow
              tone="error"
              icon="trash-outline"
              title={t('crews.delete.action')}
              onPress={() => navigation.navigate('DeleteCrew', params)}
            />
          )}
        </Card>
      </Scroll>
    </Screen>
  );
}
