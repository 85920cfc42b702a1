import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { ById, Id, Kilometres, line, Nothing, PlainDate, prose } from './fields';
import { LIMITS } from './limits';

export const RaceKind = z.enum(['trail', 'road', 'local5k']);
export type RaceKind = z.infer<typeof RaceKind>;

export const RaceStatus = z.enum(['interested', 'registered', 'running', 'crewing', 'pacing', 'finished', 'dnf']);
export type RaceStatus = z.infer<typeof RaceStatus>;

export const RaceParticipant = z.object({ userId: Id, status: RaceStatus, finishSeconds: z.int().nullable() });
export type RaceParticipant = z.infer<typeof RaceParticipant>;

export const Race = z.object({
  id: Id,
  ownerId: Id,
  name: z.string(),
  kind: RaceKind,
  date: PlainDate,
  location: z.string(),
  distanceKm: z.number().nullable(),
  sourceUrl: z.string().nullable(),
  details: z.string(),
  /** The owner is given every share. Others are given those of their own crews. */
  crewIds: z.array(Id),
  stamped: z.boolean(),
  participants: z.array(RaceParticipant),
});
export type Race = z.infer<typeof Race>;

export const RaceFields = z.object({
  name: line(LIMITS.raceName).min(1),
  kind: RaceKind,
  date: PlainDate,
  location: line(LIMITS.raceLocation),
  distanceKm: Kilometres.nullable(),
  sourceUrl: line(LIMITS.link)
    .check(z.url({ protocol: /^https?$/ }))
    .nullable(),
  details: prose(LIMITS.raceDetails),
  crewIds: z.array(Id).max(100),
});

export const NewRace = RaceFields.extend({
  id: Id.optional(),
  location: RaceFields.shape.location.default(''),
  distanceKm: RaceFields.shape.distanceKm.default(null),
  sourceUrl: RaceFields.shape.sourceUrl.default(null),
  details: RaceFields.shape.details.default(''),
  crewIds: RaceFields.shape.crewIds.default([]),
  status: RaceStatus.default('running'),
});
export type NewRace = z.infer<typeof NewRace>;

export const RaceChanges = RaceFields.partial();
export type RaceChanges = z.infer<typeof RaceChanges>;

export const StatusChange = z.object({
  status: RaceStatus,
  finishSeconds: z.int().positive().max(3_600_000).nullish(),
});
export type StatusChange = z.infer<typeof StatusChange>;

export const raceRoutes = {
  listRaces: { method: 'GET', path: '/races', summary: 'Every race that you may see', answer: z.array(Race) },
  createRace: { method: 'POST', path: '/races', summary: 'Add a race', status: 201, body: NewRace, answer: Race },
  getRace: { method: 'GET', path: '/races/:id', summary: 'One race', params: ById, answer: Race },
  updateRace: {
    method: 'PATCH',
    path: '/races/:id',
    summary: 'Change or share your race',
    params: ById,
    body: RaceChanges,
    answer: Race,
  },
  deleteRace: { method: 'DELETE', path: '/races/:id', summary: 'Delete your race', params: ById, answer: Nothing },
  setRaceStatus: {
    method: 'PUT',
    path: '/races/:id/status',
    summary: 'Set your own status',
    params: ById,
    body: StatusChange,
    answer: Race,
  },
  joinRace: {
    method: 'POST',
    path: '/races/:id/join',
    summary: 'Become a runner, unless you have a status',
    params: ById,
    answer: Race,
  },
  leaveRace: { method: 'DELETE', path: '/races/:id/status', summary: 'Clear your status', params: ById, answer: Race },
} as const satisfies Endpoints;
