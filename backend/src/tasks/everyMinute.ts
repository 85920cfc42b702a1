// Every export runs once a minute, on one of the processes. Each is safe to run twice at once.
export { sweepCodes } from '../services/accounts/codes';
export { sweepThrottles } from '../services/throttle';
