import type { Race } from '@chatpace/contract';
import { useIsFocused } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useMe } from '../../hooks/contexts';
import { useInSight } from '../../hooks/useInSight';
import { partIn } from '../../stores/writes/races';
import { sheetStore } from '../common';
import { RaceArt } from './art/RaceArt';

/** A race's card. If this phone has seen it without its stamp, the stamp lands, once, when the card is next in view. */
export function StampedArt({ race }: { race: Race }) {
  const { memory } = useAccount();
  const { id, stamped } = race;
  const awaited = useStore(memory, (kept) => kept.unstampedRaceIds.includes(id));
  const covered = useStore(sheetStore, ({ sheet }) => stamped && awaited && sheet !== null);
  const [view, inView] = useInSight(useIsFocused() && stamped && awaited && !covered ? id : null);
  const finishSeconds = partIn(race, race.ownerId)?.finishSeconds ?? null;

  useEffect(() => {
    if (!stamped && !awaited) memory.setState((kept) => ({ unstampedRaceIds: [...kept.unstampedRaceIds, id] }));
  }, [stamped, awaited, id, memory]);

  const shown = stamped && (inView || !awaited);
  const stamp = useMemo(() => {
    function onLanded() {
      void impactAsync(ImpactFeedbackStyle.Heavy);
      memory.setState((kept) => ({ unstampedRaceIds: kept.unstampedRaceIds.filter((each) => each !== id) }));
    }
    return shown ? { finishSeconds, landing: awaited, onLanded } : null;
  }, [shown, finishSeconds, awaited, id, memory]);

  return (
    <View ref={view} collapsable={false}>
      <RaceArt race={race} units={useMe().units} stamp={stamp} />
    </View>
  );
}
