import type { Crew, ServerEvent } from '@chatpace/contract';
import { crewKey, runsKey } from '../services/queries';
import { including, without } from '../utils/lists';
import type { AccountParts } from './accountParts';
import { applyMessage, applyRead } from './chatEvents';
import { patchRun, refreshRun, withRsvp } from './runEvents';

/** Who is in a crew decides which people, races and direct messages its members have. */
function refreshAroundCrews({ cache, queries }: AccountParts) {
  for (const query of [queries.crews, queries.people, queries.races, queries.conversations, queries.mutes])
    cache.refresh(query.queryKey);
}

export function refreshCrew(parts: AccountParts, crewId: string) {
  refreshAroundCrews(parts);
  parts.cache.refresh(crewKey(crewId));
  parts.timelines.syncWatched();
}

/** Takes in a crew that the user has just made, joined or changed. */
export function applyCrew(parts: AccountParts, crew: Crew) {
  parts.cache.patch(parts.queries.crews, (crews) => including(crews, crew));
  refreshCrew(parts, crew.id);
}

export function applyCrewGone(parts: AccountParts, crewId: string) {
  parts.cache.patch(parts.queries.crews, (crews) => without(crews, crewId));
  refreshAroundCrews(parts);
}

/** Old state plus events equals a fresh fetch. An event that this version doesn't know is ignored. */
export function applyEvent(parts: AccountParts, event: ServerEvent) {
  const { cache, queries, timelines, liveness } = parts;
  switch (event.type) {
    case 'ready':
      liveness.store.setState({ connection: 'online', online: event.online });
      cache.refresh();
      return timelines.syncWatched();
    case 'person.gone':
      cache.patch(queries.people, (people) => without(people, event.userId));
      cache.refresh();
      return timelines.syncWatched();
    case 'message.new':
    case 'message.updated':
    case 'reaction':
      return applyMessage(parts, event.message);
    case 'read':
      return applyRead(parts, event.conversationId, event.seq);
    case 'typing':
      return liveness.setTyping(event.conversationId, event.userId, true);
    case 'presence':
      return liveness.setOnline(event.userId, event.online);
    case 'rsvp.changed':
      return patchRun(parts, event.crewId, event.runId, (run) => withRsvp(run, event));
    case 'run.changed':
      return refreshRun(parts, event.crewId, event.runId);
    case 'spots.changed':
      cache.refresh(queries.spots(event.crewId).queryKey);
      return cache.refresh(runsKey(event.crewId));
    case 'race.changed':
      return cache.refresh(queries.races.queryKey);
    case 'crew.changed':
      return refreshCrew(parts, event.crewId);
    case 'crew.gone':
      return applyCrewGone(parts, event.crewId);
    case 'conversation.changed':
      return cache.refresh(queries.conversations.queryKey);
    case 'person.changed':
      return cache.patch(queries.people, (people) => including(people, event.person));
    case 'me.changed':
      return cache.refresh(['me']);
  }
}
