import { GOING } from '@chatpace/contract';
import type { Context } from '../../core/context';
import { daysAway } from '../../core/zones';
import type { Attendance } from './runAttendee';

const REMINDER_HOUR = 18;

export const reminderTime = (startsAt: Date, timeZone: string) => daysAway(startsAt, timeZone, -1, REMINDER_HOUR);

/**
 * Brings reminders in line with RSVPs, for a run, a user or both. One that was sent stays sent,
 * unless the run has `moved` to another day.
 */
export async function planReminders({ db, clock }: Context, { runId, userId }: Partial<Attendance>, moved = false) {
  const now = clock.now();
  let query = db
    .selectFrom('rsvps')
    .innerJoin('runs', 'runs.id', 'rsvps.runId')
    .innerJoin('users', 'users.id', 'rsvps.userId')
    .leftJoin('reminders', (join) =>
      join.onRef('reminders.runId', '=', 'runs.id').onRef('reminders.userId', '=', 'users.id'),
    )
    .select(['rsvps.runId', 'rsvps.userId', 'status', 'state', 'startsAt', 'timeZone', 'sendAt', 'sentAt'])
    .where('startsAt', '>', now)
    // Takes turns with a change of zone, which would otherwise miss what this transaction plans.
    .forShare('users');
  if (runId) query = query.where('runs.id', '=', runId);
  if (userId) query = query.where('users.id', '=', userId);

  const dropped: Attendance[] = [];
  const planned: (Attendance & { sendAt: Date })[] = [];
  for (const { status, state, startsAt, timeZone, sendAt, sentAt, ...key } of await query.execute()) {
    const due = reminderTime(startsAt, timeZone);
    const unchanged = sendAt?.getTime() === due.getTime();
    if (sentAt && (unchanged || !moved)) continue;

    const owed = sendAt !== null && sentAt === null;
    if (state === 'upcoming' && GOING.includes(status) && (due > now || owed)) {
      if (!unchanged) planned.push({ ...key, sendAt: due });
    } else if (sendAt) {
      dropped.push(key);
    }
  }

  if (dropped.length > 0)
    await db
      .deleteFrom('reminders')
      .where((eb) => eb.or(dropped.map((key) => eb.and(key))))
      .execute();
  if (planned.length > 0) {
    await db
      .insertInto('reminders')
      .values(planned)
      .onConflict((conflict) =>
        conflict
          .columns(['runId', 'userId'])
          .doUpdateSet((eb) => ({ sendAt: eb.ref('excluded.sendAt'), sentAt: null })),
      )
      .execute();
  }
}
