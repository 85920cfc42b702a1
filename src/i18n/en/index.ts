export { default as common } from './common.json';
export { default as device } from './device.json';
export { default as raceArt } from './raceArt.json';
