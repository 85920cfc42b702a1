export { default as common } from './common.json';
export { default as raceArt } from './raceArt.json';
