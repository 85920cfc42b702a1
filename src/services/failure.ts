import type { ProblemCode } from '@chatpace/contract';
import { t } from 'i18next';

/** Why a request did not succeed. Its message can be shown as it is. */
export class Failure extends Error {
  constructor(
    readonly code: ProblemCode | 'offline' | 'slow',
    message: string,
  ) {
    super(message);
  }
}

export const offline = () => new Failure('offline', t('common.needsConnection'));

export const failedWith = (error: unknown, ...codes: Failure['code'][]) =>
  error instanceof Failure && codes.includes(error.code);

/** Whether the same request can succeed later. One made while signed out can, after the next sign-in. */
export const isPassing = (error: unknown) =>
  failedWith(error, 'offline', 'slow', 'slow_down', 'server_fault', 'signed_out');

export const explain = (error: unknown) => (error instanceof Failure ? error.message : t('common.unexpected'));

export const REQUEST_TIMEOUT_MS = 15_000;

/** From about half a second up to about 15, and uneven, so that phones don't all come back at once. */
export const backoffMs = (failures: number) => Math.min(500 * 2 ** failures, 15_000) * (0.75 + Math.random() / 2);
