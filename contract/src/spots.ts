import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { ById, Id, line, Nothing, prose } from './fields';
import { LIMITS } from './limits';

export const Place = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Place = z.infer<typeof Place>;

export const SpotFields = Place.extend({ name: line(LIMITS.spotName).min(1), note: prose(LIMITS.spotNote).nullable() });

export const Spot = Place.extend({ id: Id, crewId: Id, name: z.string(), note: z.string().nullable(), createdBy: Id });
export type Spot = z.infer<typeof Spot>;

export const NewSpot = SpotFields.extend({ id: Id.optional(), note: SpotFields.shape.note.default(null) });
export type NewSpot = z.infer<typeof NewSpot>;

export const SpotChanges = SpotFields.partial();
export type SpotChanges = z.infer<typeof SpotChanges>;

export const spotRoutes = {
  listSpots: {
    method: 'GET',
    path: '/crews/:id/spots',
    summary: 'A crew’s spots',
    params: ById,
    answer: z.array(Spot),
  },
  createSpot: {
    method: 'POST',
    path: '/crews/:id/spots',
    summary: 'Save a spot',
    status: 201,
    params: ById,
    body: NewSpot,
    answer: Spot,
  },
  updateSpot: {
    method: 'PATCH',
    path: '/spots/:id',
    summary: 'Change a spot',
    params: ById,
    body: SpotChanges,
    answer: Spot,
  },
  removeSpot: {
    method: 'DELETE',
    path: '/spots/:id',
    summary: 'Remove a spot; its runs keep it',
    params: ById,
    answer: Nothing,
  },
} as const satisfies Endpoints;
