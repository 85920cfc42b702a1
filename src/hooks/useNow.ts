import { MINUTE_MS } from '@chatpace/contract';
import { useSyncExternalStore } from 'react';
import { wallClock } from '../utils/zonedTime';

const LOOK_EVERY_MS = 5000;

function onTick(look: () => void) {
  const timer = setInterval(look, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The time, to the minute. */
export const useNow = () => useSyncExternalStore(onTick, thisMinute);

export const useToday = (timeZone: string) => wallClock(useNow(), timeZone).day;
