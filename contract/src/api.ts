import { z } from 'zod';
import { accountRoutes } from './accounts';
import { conversationRoutes } from './conversations';
import { crewRoutes } from './crews';
import type { Endpoints } from './endpoint';
import { mediaRoutes } from './media';
import { muteRoutes } from './mutes';
import { peopleRoutes } from './people';
import { raceDraftRoutes } from './raceDrafts';
import { raceRoutes } from './races';
import { runRoutes } from './runs';
import { signInRoutes } from './signIn';
import { spotRoutes } from './spots';

/** Every JSON route of the server, by name. */
export const api = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server reaches its database, and whether push is on',
    open: true,
    answer: z.object({ status: z.literal('ok'), push: z.enum(['on', 'off']) }),
  },
  ...signInRoutes,
  ...accountRoutes,
  ...peopleRoutes,
  ...crewRoutes,
  ...spotRoutes,
  ...runRoutes,
  ...raceRoutes,
  ...raceDraftRoutes,
  ...conversationRoutes,
  ...muteRoutes,
  ...mediaRoutes,
} as const satisfies Endpoints;
