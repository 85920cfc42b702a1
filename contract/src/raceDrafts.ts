import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { line, PlainDate, prose } from './fields';
import { LIMITS } from './limits';
import { RaceKind } from './races';

/** What the assistant read. Whatever it could not find is empty or null. */
export const RaceDraft = z.object({
  name: z.string(),
  kind: RaceKind,
  date: PlainDate.nullable(),
  location: z.string(),
  distanceKm: z.number().nullable(),
  details: z.string(),
});
export type RaceDraft = z.infer<typeof RaceDraft>;

export const DraftSource = z.object({ url: line(LIMITS.link).optional(), text: prose(LIMITS.raceDetails).optional() });
export type DraftSource = z.infer<typeof DraftSource>;

export const raceDraftRoutes = {
  draftRace: {
    method: 'POST',
    path: '/races/draft',
    summary: 'Read a race from a link or a description; saves nothing',
    body: DraftSource,
    answer: RaceDraft,
  },
} as const satisfies Endpoints;
