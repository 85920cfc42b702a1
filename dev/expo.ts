import { spawn } from 'node:child_process';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

const NO_NETWORK = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

/** Runs an Expo command on the browser project. Only its errors are shown. */
export function runExpo(command: string, flags: string[], env: Record<string, string> = {}) {
  const expo = spawn(process.execPath, [resolve('node_modules/expo/bin/cli'), command, 'dev/browser', ...flags], {
    env: { ...process.env, ...NO_NETWORK, ...env },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  createInterface(expo.stderr).on('line', (line) => /Skipping \w+ setup/.test(line) || console.error(line));
  return expo;
}
