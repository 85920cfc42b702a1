import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { ById, ChosenInstant, Id, Instant, Nothing } from './fields';

/** "messages" lets mentions, reminders and run changes through. "everything" lets nothing through. */
export const MuteLevel = z.enum(['messages', 'everything']);
export type MuteLevel = z.infer<typeof MuteLevel>;

export const MuteChoice = z.object({
  level: MuteLevel.default('messages'),
  until: ChosenInstant.nullable().default(null),
});
export type MuteChoice = z.infer<typeof MuteChoice>;

export const Mute = z.object({ conversationId: Id, level: MuteLevel, until: Instant.nullable() });
export type Mute = z.infer<typeof Mute>;

export const muteRoutes = {
  listMutes: { method: 'GET', path: '/me/mutes', summary: 'Your mutes that still hold', answer: z.array(Mute) },
  mute: {
    method: 'PUT',
    path: '/conversations/:id/mute',
    summary: 'Mute a conversation',
    params: ById,
    body: MuteChoice,
    answer: Mute,
  },
  unmute: { method: 'DELETE', path: '/conversations/:id/mute', summary: 'End a mute', params: ById, answer: Nothing },
} as const satisfies Endpoints;
