import { api } from '@chatpace/contract';
import type { Context } from '../core/context';
import { listRaces, readRace } from '../services/races/readRaces';
import { createRace, deleteRace, updateRace } from '../services/races/saveRace';
import { joinRace, leaveRace, setRaceStatus } from '../services/races/takePart';
import type { Serve } from './serve';

export function serveRaces(serve: Serve, ctx: Context) {
  serve(api.listRaces, ({ userId }) => listRaces(ctx, userId));
  serve(api.createRace, ({ userId, body, once }) => once((ctx) => createRace(ctx, userId, body)));
  serve(api.getRace, ({ userId, params }) => readRace(ctx, userId, params.id));
  serve(api.updateRace, ({ userId, params, body, once }) => once((ctx) => updateRace(ctx, userId, params.id, body)));
  serve(api.deleteRace, ({ userId, params }) => deleteRace(ctx, userId, params.id));
  serve(api.setRaceStatus, ({ userId, params, body, once }) =>
    once((ctx) => setRaceStatus(ctx, userId, params.id, body)),
  );
  serve(api.joinRace, ({ userId, params, once }) => once((ctx) => joinRace(ctx, userId, params.id)));
  serve(api.leaveRace, ({ userId, params, once }) => once((ctx) => leaveRace(ctx, userId, params.id)));
}
