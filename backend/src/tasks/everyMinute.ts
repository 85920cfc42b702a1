// Every export runs once a minute, on one of the processes. Each is safe to run twice at once.
export { sweepCodes } from '../services/accounts/codes';
export { sweepWriteKeys } from '../services/once';
export { sweepThrottles } from '../services/throttle';
export { sweepPresence } from '../services/chat/presence';
export { sendDueReminders } from '../services/notifications/sendReminders';
export { announceStamps } from '../services/races/stamps';
export { archiveRuns } from '../services/runs/lifecycle';
export { extendAllSeries } from '../services/runs/series';
