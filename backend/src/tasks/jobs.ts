// Every export is a Job that the workers take.
export { tickJob } from './tick';
