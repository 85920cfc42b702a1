import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { ById, Id, Nothing, prose } from './fields';
import { LIMITS } from './limits';
import { Run } from './runs';

/** All that one user is told of another. The name is empty until its owner has given one. */
export const Person = z.object({ id: Id, displayName: z.string(), avatarUrl: z.string().nullable() });
export type Person = z.infer<typeof Person>;

export const Acquaintance = Person.extend({
  sharedCrewIds: z.array(Id),
  runsTogether: z.int(),
  upcomingRuns: z.array(Run.pick({ id: true, crewId: true, title: true, activity: true, startsAt: true })),
  canMessage: z.boolean(),
});
export type Acquaintance = z.infer<typeof Acquaintance>;

export const NewReport = z.object({
  id: Id.optional(),
  userId: Id,
  messageId: Id.optional(),
  reason: prose(LIMITS.reportReason).min(1),
});
export type NewReport = z.infer<typeof NewReport>;

export const peopleRoutes = {
  listPeople: {
    method: 'GET',
    path: '/people',
    summary: 'You, the members and former members of your crews, and those you have direct messages with',
    answer: z.array(Person),
  },
  getPerson: {
    method: 'GET',
    path: '/people/:id',
    summary: 'What you share with someone',
    params: ById,
    answer: Acquaintance,
  },
  listBlocks: { method: 'GET', path: '/me/blocks', summary: 'The people that you blocked', answer: z.array(Person) },
  block: { method: 'PUT', path: '/me/blocks/:id', summary: 'Block someone', params: ById, answer: Nothing },
  unblock: { method: 'DELETE', path: '/me/blocks/:id', summary: 'Lift a block', params: ById, answer: Nothing },
  report: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a person or a message',
    status: 201,
    body: NewReport,
    answer: ById,
  },
} as const satisfies Endpoints;
