import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useAccount, useIdentify, useMe } from '../../hooks/contexts';
import { useBlocked } from '../../hooks/conversations';
import { useCrews } from '../../hooks/crews';
import { useNow } from '../../hooks/useNow';
import { dotted } from '../../utils/dotted';
import { whenLabel } from '../../utils/runLabels';
import { Button, closingSheet, MenuRows, Section, showSheet, Stack, Txt, Unloaded } from '../common';
import { Avatar } from './Avatar';

function PersonSheet({ userId }: { userId: string }) {
  const navigation = useNavigation();
  const { queries, outbox } = useAccount();
  const me = useMe();
  const { name } = useIdentify()(userId);
  const { data: person, failureReason } = useQuery(queries.person(userId));
  const { data: crews = [] } = useCrews();
  const isBlocked = useBlocked().blocked.some(({ id }) => id === userId);
  const now = useNow();
  const isOther = userId !== me.id;
  const crewOf = (id: string) => crews.find((crew) => crew.id === id);

  const runs = person?.upcomingRuns.map(({ id, crewId, title, startsAt }) => ({
    title,
    note: whenLabel(startsAt, crewOf(crewId)?.timeZone ?? me.timeZone, now),
    opens: true,
    onPress: () => navigation.navigate('Run', { crewId, runId: id }),
  }));

  return (
    <Stack gap="xl">
      <Stack row gap="lg">
        <Avatar userId={userId} scale="xl" />
        <Stack fill gap="sm">
          <Txt kind="heading">
            {isOther ? person && t('people.runsTogether', { count: person.runsTogether }) : t('people.thisIsYou')}
          </Txt>
          {isOther && !isBlocked && person?.canMessage !== false && (
            <Button
              icon="chatbubble-outline"
              title={t('people.message')}
              onPress={closingSheet(() => navigation.navigate('Dm', { userId }))}
            />
          )}
        </Stack>
      </Stack>

      {!person && <Unloaded shape="rows" failure={failureReason} />}
      {person && isOther && (
        <Section title={t('people.sharedCrews')}>
          <Txt>{dotted(...person.sharedCrewIds.map((id) => crewOf(id)?.name)) || t('people.noSharedCrews')}</Txt>
        </Section>
      )}
      {runs && (
        <Section title={t('people.upcomingRuns')}>
          {runs.length > 0 ? <MenuRows items={runs} /> : <Txt>{t('people.noUpcomingRuns')}</Txt>}
        </Section>
      )}

      {isOther && (
        <MenuRows
          items={[
            {
              icon: 'ban-outline',
              title: t(isBlocked ? 'people.unblock' : 'people.block'),
              note: isBlocked ? null : t('people.blockNote'),
              onPress: () =>
                outbox.add({
                  kind: 'profile.block',
                  person: { id: userId, displayName: name, avatarUrl: null },
                  on: !isBlocked,
                }),
            },
            {
              icon: 'flag-outline',
              title: t('people.report'),
              onPress: () => navigation.navigate('Report', { userId }),
            },
          ]}
        />
      )}
    </Stack>
  );
}

/** Opens a person's sheet. A deleted account has none. */
export function useShowPerson() {
  const identify = useIdentify();
  return (userId: string | null) => {
    const { name, known } = identify(userId);
    if (userId && known) showSheet(name, <PersonSheet userId={userId} />);
  };
}
