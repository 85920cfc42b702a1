/** The run's own record of who could see what and when, kept apart from the server's, to judge each event by. */
export class Access {
  leaks = [];
  heard = 0;
  /** A stay starts before its join is sent and ends after its removal is answered. */
  stays = [];
  things = new Map();

  /** `roomId` is a crew or a direct chat. */
  enter(userId, roomId, visibleFrom = 0) {
    this.stays.push({ userId, roomId, visibleFrom, until: Infinity });
  }

  leave(userId, roomId) {
    for (const stay of this.staysOf(userId, roomId)) stay.until = Math.min(stay.until, Date.now());
  }

  staysOf = (userId, roomId) => this.stays.filter((stay) => stay.userId === userId && stay.roomId === roomId);

  leftSince = (userId, roomId, moment) =>
    this.staysOf(userId, roomId).some(({ until }) => until >= moment && until < Infinity);

  /** Notes where a write is about to put a run or a race. A race is also in a room that has its owner's id. */
  foresee({ kind, crewId, runId, raceId, race, changes }, userId) {
    const since = Date.now();
    if (kind === 'run.create') this.things.set(runId, { since, roomIds: [crewId] });
    if (kind === 'race.create') this.things.set(raceId, { since, roomIds: [userId, ...race.crewIds] });
    if (kind === 'race.update') this.things.get(raceId).roomIds.push(...changes.crewIds);
  }

  /** An event is allowed if its reader could see its subject at some moment since the change that it tells of. */
  hear(person, event) {
    this.heard++;
    const { message } = event;
    const id = message?.conversationId ?? event.conversationId ?? event.runId ?? event.raceId ?? event.crewId;
    if (!id) return;
    const { since, roomIds } = this.things.get(id) ?? { since: 0, roomIds: [id] };
    const moments = [message?.createdAt, message?.editedAt, message?.deletedAt, event.updatedAt].filter(Boolean);
    const changedAt = Math.max(since, ...moments.map(Date.parse));
    const allows = ({ userId, roomId, until, visibleFrom }) =>
      userId === person.id &&
      roomIds.includes(roomId) &&
      until >= changedAt &&
      (!message || Date.parse(message.createdAt) >= visibleFrom);
    if (!roomIds.includes(person.id) && !this.stays.findLast(allows))
      this.leaks.push(`${person.displayName} was sent ${JSON.stringify(event)}`);
  }
}
