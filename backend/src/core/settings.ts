import { DEFAULT_APP_ID } from '@chatpace/contract';
import { z } from 'zod';

const address = (protocol: RegExp, example: string) => z.url({ protocol, error: `must be an address like ${example}` });
const count = (usual: number) => z.coerce.number('must be a whole number above 0').int().positive().default(usual);

const SettingsShape = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/chatpace'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string().regex(/^[^\r\n]*\S@\S+$/, 'must be a sender like Chatpace <hello@example.com>'),
  PUBLIC_URL: address(/^https?$/, 'https://chatpace.example.com')
    .transform((url) => new URL(url))
    .refine((url) => url.pathname === '/', 'must have no path')
    .transform((url) => url.origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(4000),
  MEDIA_DIR: z.string(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
  PROXY_HOPS: z.coerce.number('must be a whole number').int().min(0).default(0),
  REQUESTS_PER_MINUTE: count(1200),
  FRAMES_PER_MINUTE: count(600),
  SIGN_INS_PER_HOUR: count(600),
  PUSH_SENDER_MODULE: z.string().optional(),
  SUPPORT_EMAIL: z.email('must be an email address').optional(),
  APP_ID: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be an id like com.example.chatpace')
    .default(DEFAULT_APP_ID),
  APP_STORE_URL: address(/^https?$/, 'https://apps.apple.com/app/id123456789').optional(),
  PLAY_STORE_URL: address(/^https?$/, 'https://play.google.com/store/apps/details?id=app.chatpace').optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capitals and digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .pipe(
      z.array(
        z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be fingerprints like AB:CD:…, with commas between'),
      ),
    )
    .optional(),
});

export type Settings = z.infer<typeof SettingsShape>;

export const supportAddress = ({ SUPPORT_EMAIL, MAIL_FROM }: Settings) =>
  SUPPORT_EMAIL ?? MAIL_FROM.replace(/^.*<|>$/g, '');

/** A setting that is missing or wrong. Its message is one line that names the setting. */
export class SettingError extends Error {
  constructor(name: string, reason: string) {
    super(`${name} ${reason.replace(/\s+/g, ' ')}`);
  }
}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(
    Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const result = SettingsShape.safeParse(given);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const name = String(issue?.path[0]);
  throw new SettingError(name, issue && name in given ? issue.message : 'is not set');
}

/** Runs a step of start-up that only a wrong setting can fail, and names the setting if it does. */
export async function tryingSetting<T>(name: string, step: () => Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (error) {
    const [first] = error instanceof AggregateError ? (error.errors as unknown[]) : [error];
    throw new SettingError(name, `can't be used: ${first instanceof Error ? first.message : String(first)}`);
  }
}
