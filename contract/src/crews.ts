import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { ById, Id, Instant, line, Nothing, prose, ZoneName } from './fields';
import { LIMITS } from './limits';

export const Visibility = z.enum(['public', 'private']);
export type Visibility = z.infer<typeof Visibility>;

/** "Café Runners!" gives "cafe-runners". */
export const toSlug = (typed: string) =>
  typed
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');

export const Slug = z.string().overwrite(toSlug).min(3).max(LIMITS.slug);

export const Crew = z.object({
  id: Id,
  conversationId: Id,
  name: z.string(),
  description: z.string().nullable(),
  visibility: Visibility,
  slug: z.string().nullable(),
  timeZone: z.string(),
  ownerId: Id,
  /** Given to the owner alone. */
  inviteCode: z.string().optional(),
  memberCount: z.int(),
  createdAt: Instant,
});
export type Crew = z.infer<typeof Crew>;

export const Membership = z.object({ crewId: Id, userId: Id, role: z.enum(['owner', 'member']), joinedAt: Instant });
export type Membership = z.infer<typeof Membership>;

const CrewFields = z.object({
  name: line(LIMITS.crewName).min(1),
  description: prose(LIMITS.crewDescription).nullable(),
  visibility: Visibility,
  slug: Slug,
  timeZone: ZoneName,
});

export const NewCrew = CrewFields.partial().extend({
  id: Id.optional(),
  name: CrewFields.shape.name,
  visibility: Visibility.default('private'),
});
export type NewCrew = z.infer<typeof NewCrew>;

export const CrewChanges = CrewFields.extend({ ownerId: Id }).partial();
export type CrewChanges = z.infer<typeof CrewChanges>;

export const Invite = z.union([z.object({ inviteCode: line(LIMITS.link).min(1) }), z.object({ slug: Slug })]);
export type Invite = z.infer<typeof Invite>;

const ByMember = ById.extend({ userId: Id });

export const crewRoutes = {
  listCrews: { method: 'GET', path: '/crews', summary: 'Your crews', answer: z.array(Crew) },
  createCrew: { method: 'POST', path: '/crews', summary: 'Start a crew', status: 201, body: NewCrew, answer: Crew },
  joinCrew: { method: 'POST', path: '/crews/join', summary: 'Join by invite code or slug', body: Invite, answer: Crew },
  getCrew: { method: 'GET', path: '/crews/:id', summary: 'One crew', params: ById, answer: Crew },
  updateCrew: {
    method: 'PATCH',
    path: '/crews/:id',
    summary: 'Change a crew, or transfer it (owner)',
    params: ById,
    body: CrewChanges,
    answer: Crew,
  },
  deleteCrew: {
    method: 'DELETE',
    path: '/crews/:id',
    summary: 'Delete a crew, given its name (owner)',
    params: ById,
    query: z.object({ name: CrewFields.shape.name }),
    answer: Nothing,
  },
  checkSlug: {
    method: 'GET',
    path: '/crews/:id/slug',
    summary: 'Whether a slug is free, and a free one like it or like the name (owner)',
    params: ById,
    query: z.object({ slug: Slug.optional() }),
    answer: z.object({ free: z.boolean(), suggestion: z.string() }),
  },
  renewInvite: {
    method: 'POST',
    path: '/crews/:id/invite',
    summary: 'Make a new invite code, ending the old one (owner)',
    params: ById,
    answer: Crew,
  },
  listRemovals: {
    method: 'GET',
    path: '/crews/:id/removals',
    summary: 'Those who are barred (owner)',
    params: ById,
    answer: z.array(Id),
  },
  liftRemoval: {
    method: 'DELETE',
    path: '/crews/:id/removals/:userId',
    summary: 'Let someone join again (owner)',
    params: ByMember,
    answer: Nothing,
  },
  listMembers: {
    method: 'GET',
    path: '/crews/:id/members',
    summary: 'A crew’s members',
    params: ById,
    answer: z.array(Membership),
  },
  removeMember: {
    method: 'DELETE',
    path: '/crews/:id/members/:userId',
    summary: 'Leave, or remove and bar a member (owner)',
    params: ByMember,
    answer: Nothing,
  },
} as const satisfies Endpoints;
