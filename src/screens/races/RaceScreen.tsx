import { t } from 'i18next';
import {
  Blank,
  Button,
  confirm,
  Fact,
  LinkedText,
  Scroll,
  Section,
  showMenu,
  showSheet,
  Stack,
  toast,
  Txt,
  Unloaded,
} from '../../components/common';
import { showPersonPicker } from '../../components/people/PersonPicker';
import { FinishTimeSheet } from '../../components/races/FinishTimeSheet';
import { JoinRaceButton } from '../../components/races/JoinRaceButton';
import { RacePeople } from '../../components/races/RacePeople';
import { RaceStanding } from '../../components/races/RaceStanding';
import { StampedArt } from '../../components/races/StampedArt';
import { Screen } from '../../components/shell/Screen';
import type { ScreenProps } from '../../config/routes';
import { useAccount, useIdentify, useMe } from '../../hooks/contexts';
import { dmWith } from '../../hooks/conversations';
import { useCrews } from '../../hooks/crews';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRace } from '../../hooks/useRaces';
import { partIn } from '../../stores/writes/races';
import { fullDayLabel } from '../../utils/days';
import { distanceLabel } from '../../utils/distance';
import { dotted } from '../../utils/dotted';

export function RaceScreen({ navigation, route }: ScreenProps<'Race'>) {
  const { raceId } = route.params;
  const account = useAccount();
  const me = useMe();
  const identify = useIdentify();
  const { data: crews = [] } = useCrews();
  const { race, query } = useRace(raceId);

  const sendTo = useOnlineAction(async (userId: string) => {
    const conversationId = await dmWith(account, userId);
    void account.outbox.add({
      kind: 'chat.send',
      conversationId,
      message: { id: account.newId(), kind: 'raceCard', refId: raceId, body: '', mentions: [] },
    });
    navigation.navigate('Dm', { conversationId });
  }, toast);

  if (!race) {
    return (
      <Screen title={t('races.race')}>
        {query.isPending ? (
          <Unloaded shape="cards" failure={query.failureReason} />
        ) : (
          <Blank icon="ribbon-outline" text={t('chat.raceUnshared')} />
        )}
      </Screen>
    );
  }

  const owns = race.ownerId === me.id;
  const own = partIn(race, me.id);
  const seenBy = dotted(...crews.filter(({ id }) => race.crewIds.includes(id)).map(({ name }) => name));

  function remove() {
    navigation.goBack();
    void account.outbox.add({ kind: 'race.delete', raceId });
  }
  const showActions = () =>
    showMenu(race.name, [
      owns && {
        icon: 'create-outline',
        title: t('races.edit'),
        onPress: () => navigation.navigate('RaceForm', { raceId }),
      },
      {
        icon: 'paper-plane-outline',
        title: t('races.send'),
        note: t('races.sendNote'),
        onPress: () => showPersonPicker(t('races.send'), sendTo.run),
      },
      owns && {
        icon: 'trash-outline',
        tone: 'error',
        title: t('races.delete'),
        onPress: () =>
          confirm(
            { title: t('races.deleteTitle'), body: t('races.deleteBody'), yes: t('races.delete'), danger: true },
            remove,
          ),
      },
    ]);

  return (
    <Screen
      title={t('races.race')}
      subtitle={owns ? undefined : t('races.addedBy', { name: identify(race.ownerId).name })}
      action={{ icon: 'ellipsis-horizontal', label: t('common.more'), onPress: showActions }}
    >
      <Scroll>
        <StampedArt race={race} />
        <Stack gap="sm">
          <Txt kind="title">{race.name}</Txt>
          <Fact
            icon="calendar-outline"
            text={dotted(fullDayLabel(race.date), race.distanceKm && distanceLabel(race.distanceKm, me.units))}
          />
          {!!race.location && <Fact icon="location-outline" text={race.location} />}
          <Fact icon={seenBy ? 'people-outline' : 'lock-closed-outline'} text={seenBy || t('races.onlyMe')} />
          <RaceStanding race={race} />
        </Stack>
        <Stack gap="sm">
          <JoinRaceButton race={race} />
          {own?.status === 'finished' && (
            <Button
              look="outlined"
              icon="stopwatch-outline"
              title={t(own.finishSeconds ? 'races.changeTime' : 'races.addTime')}
              onPress={() => showSheet(t('races.finishTime'), <FinishTimeSheet race={race} />, { tall: true })}
            />
          )}
        </Stack>
        {!!(race.details || race.sourceUrl) && (
          <Section title={t('runs.details')}>
            <Txt selectable>
              <LinkedText text={[race.details, race.sourceUrl].filter(Boolean).join('\n\n')} />
            </Txt>
          </Section>
        )}
        <RacePeople race={race} />
      </Scroll>
    </Screen>
  );
}
