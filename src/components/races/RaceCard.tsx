import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { ShownRace } from '../../stores/writes/races';
import { space } from '../../theme';
import { Fact, Stack, Tap } from '../common';
import { AvatarStack } from '../people/AvatarStack';
import { JoinRaceButton } from './JoinRaceButton';
import { RUNNING_STATUSES, SUPPORTING_STATUSES, thoseWho } from './raceRoles';
import { RaceStanding } from './RaceStanding';
import { StampedArt } from './StampedArt';
import { Supporter } from './Supporter';

const SUPPORTERS_SHOWN = 4;

/** A race with its people, for a list or a chat. */
export const RaceCard = memo(function RaceCard({ race }: { race: ShownRace }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Race', { raceId: race.id });
  const runners = thoseWho(race, RUNNING_STATUSES).map(({ userId }) => userId);
  const finishers = thoseWho(race, ['finished']).map(({ userId }) => userId);
  const supporters = thoseWho(race, SUPPORTING_STATUSES).slice(0, SUPPORTERS_SHOWN);
  const caption =
    finishers.length > 0
      ? t(finishers.length < runners.length ? 'races.countFinishedOf' : 'races.countFinished', {
          count: finishers.length,
          all: runners.length,
        })
      : t('races.countRunning', { count: runners.length });

  return (
    <Stack role="article" aria-label={race.name}>
      <Tap onPress={open} style={styles.art}>
        <StampedArt race={race} />
      </Tap>
      <Stack row wrap spread style={styles.people}>
        <Tap onPress={open}>
          <AvatarStack on="ground" userIds={runners} markedIds={finishers} caption={caption} />
        </Tap>
        <JoinRaceButton race={race} height="small" />
      </Stack>
      {supporters.length > 0 && (
        <Stack row wrap style={styles.people}>
          {supporters.map(({ userId, status }) => (
            <Supporter key={userId} userId={userId} status={status} />
          ))}
        </Stack>
      )}
      {race.crewIds.length === 0 && <Fact icon="lock-closed-outline" text={t('races.onlyMe')} />}
      <RaceStanding race={race} />
    </Stack>
  );
});

const styles = StyleSheet.create({ art: { marginBottom: space.xs }, people: { columnGap: space.sm } });
