import type { AccountTables } from './accounts';
import type { ChatTables } from './chat';
import type { CrewTables } from './crews';
import type { NotificationTables } from './notifications';
import type { PeopleTables } from './people';
import type { RaceTables } from './races';
import type { RunTables } from './runs';
import type { SpotTables } from './spots';

export interface Tables
  extends AccountTables, CrewTables, SpotTables, RunTables, RaceTables, ChatTables, NotificationTables, PeopleTables {}
