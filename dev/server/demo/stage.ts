import { randomUUID } from 'node:crypto';
import { MINUTE_MS, NewMessage, NewRun, type RsvpStatus } from '@chatpace/contract';
import type { z } from 'zod';
import type { Context } from '../../../backend/src/core/context';
import { dayIn, daysAway } from '../../../backend/src/core/zones';
import { startSession } from '../../../backend/src/services/accounts/sessions';
import { updateMe } from '../../../backend/src/services/accounts/updateMe';
import { setReaction } from '../../../backend/src/services/chat/changeMessage';
import { sendMessage } from '../../../backend/src/services/chat/sendMessage';
import { markRead } from '../../../backend/src/services/chat/signals';
import { writeMessages } from '../../../backend/src/services/chat/writeMessages';
import { storePhoto } from '../../../backend/src/services/photos/storePhoto';
import { createRun } from '../../../backend/src/services/runs/createRun';
import { setRsvp } from '../../../backend/src/services/runs/rsvp';
import { drawView } from './views';

/** Lets made-up people use the real services, at any moment of the past. */
export function createStage(real: Context) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const today = new Date();
  let moment = today.getTime();
  const ctx: Context = { ...real, push: null, clock: { now: () => new Date((moment += 1000)) } };
  const on = (days: number, hour: number, minute = 0) =>
    new Date(daysAway(today, timeZone, days, hour).getTime() + minute * MINUTE_MS);

  async function say(senderId: string, conversationId: string, content: string | Partial<z.input<typeof NewMessage>>) {
    moment += MINUTE_MS;
    const draft = NewMessage.parse({
      id: randomUUID(),
      conversationId,
      ...(typeof content === 'string' ? { body: content } : content),
    });
    const { id } = await sendMessage(
      ctx,
      senderId,
      draft,
      async (message) => (await writeMessages(ctx, [message]))[0]?.message,
    );
    await markRead(ctx, senderId, conversationId);
    return id;
  }

  return {
    ctx,
    /** A time on the day so many days from today. */
    on,
    day: (days: number) => dayIn(on(days, 12), timeZone),
    goTo: (when: Date) => (moment = when.getTime()),
    say,
    async person(displayName: string, login: string) {
      const { user } = await startSession(ctx, { email: `${login}@demo.test`, timeZone, units: 'km' });
      return (await updateMe(ctx, user.id, { displayName })).id;
    },
    async run(
      byId: string,
      crewId: string,
      at: Date,
      fields: Omit<z.input<typeof NewRun>, 'startsAt'>,
      answers: Partial<Record<RsvpStatus, string[]>>,
    ) {
      const { id } = await createRun(ctx, byId, crewId, NewRun.parse({ ...fields, startsAt: at.toISOString() }));
      for (const [status, userIds] of Object.entries(answers)) {
        for (const userId of userIds) await setRsvp(ctx, userId, id, status as RsvpStatus);
      }
      return id;
    },
    async photo(senderId: string, conversationId: string, view: Parameters<typeof drawView>[0]) {
      const { id } = await storePhoto(ctx, senderId, randomUUID(), () => drawView(view));
      return say(senderId, conversationId, { kind: 'photo', photoId: id });
    },
    async react(messageId: string, emoji: string, userIds: string[]) {
      for (const userId of userIds) await setReaction(ctx, userId, { messageId, emoji, on: true });
    },
  };
}
