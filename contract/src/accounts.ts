import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { Id, Instant, line, Nothing, ZoneName } from './fields';
import { LIMITS } from './limits';

export const DisplayName = line(LIMITS.displayName).min(1);

export const Units = z.enum(['km', 'mi']);
export type Units = z.infer<typeof Units>;

export const NOTIFY_TOGGLES = [
  'notifyMessages',
  'notifyMentions',
  'notifyDms',
  'notifyReminders',
  'notifyRunChanges',
] as const;

const Choices = z.object({
  timeZone: ZoneName,
  /** False while the zone follows the device. */
  timeZonePinned: z.boolean(),
  units: Units,
  notifyMessages: z.boolean(),
  notifyMentions: z.boolean(),
  notifyDms: z.boolean(),
  notifyReminders: z.boolean(),
  notifyRunChanges: z.boolean(),
});

/** A user's own record. Nobody else is given it. */
export const Me = Choices.extend({
  id: Id,
  authId: z.string(),
  email: z.string(),
  /** Null until the name step is done. */
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  createdAt: Instant,
});
export type Me = z.infer<typeof Me>;

export const MeChanges = Choices.extend({
  displayName: DisplayName,
  avatarId: Id.nullable(),
  /** Becomes `timeZone`, unless the user has picked one. */
  deviceTimeZone: ZoneName,
}).partial();
export type MeChanges = z.infer<typeof MeChanges>;

export const accountRoutes = {
  getMe: { method: 'GET', path: '/me', summary: 'Your own record', answer: Me },
  updateMe: { method: 'PATCH', path: '/me', summary: 'Change your profile', body: MeChanges, answer: Me },
  setPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: 'Give this sign-in a device token',
    body: z.object({ pushToken: line(4096).min(1), platform: z.enum(['ios', 'android']) }),
    answer: Nothing,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account',
    query: z.object({ messages: z.enum(['keep', 'erase']).default('keep') }),
    answer: Nothing,
  },
} as const satisfies Endpoints;
