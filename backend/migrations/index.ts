import type { Migration } from 'kysely';
import * as accounts from './0001_accounts';
import * as crews from './0002_crews';
import * as spots from './0003_spots';
import * as runs from './0004_runs';
import * as races from './0005_races';
import * as chat from './0006_chat';
import * as notifications from './0007_notifications';
import * as people from './0008_people';
import * as writeKeys from './0009_write_keys';

/** Applied in the order of their names. A released migration is never changed: add another. */
export const migrations: Record<string, Migration> = {
  '0001_accounts': accounts,
  '0002_crews': crews,
  '0003_spots': spots,
  '0004_runs': runs,
  '0005_races': races,
  '0006_chat': chat,
  '0007_notifications': notifications,
  '0008_people': people,
  '0009_write_keys': writeKeys,
};
