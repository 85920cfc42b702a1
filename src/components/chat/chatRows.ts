import { MINUTE_MS } from '@chatpace/contract';
import type { ShownMessage } from '../../stores/writes/chat';
import { dayOf } from '../../utils/zonedTime';

const GROUP_WITHIN_MS = 5 * MINUTE_MS;

export const isCard = ({ kind, deletedAt }: ShownMessage) => !deletedAt && (kind === 'runCard' || kind === 'raceCard');

/** What stands above a message, given the one before it. */
function headingsOf(message: ShownMessage, before: ShownMessage | undefined, timeZone: string) {
  const day = dayOf(message.createdAt, timeZone);
  const startsDay = !before || dayOf(before.createdAt, timeZone) !== day;
  const startsGroup =
    startsDay ||
    before.senderId !== message.senderId ||
    isCard(before) ||
    isCard(message) ||
    Date.parse(message.createdAt) - Date.parse(before.createdAt) > GROUP_WITHIN_MS;
  return { newDay: startsDay ? day : null, startsGroup };
}

export interface ChatRow extends ReturnType<typeof headingsOf> {
  message: ShownMessage;
  before?: ShownMessage;
  timeZone: string;
}

const rows = new WeakMap<ShownMessage, ChatRow>();

/** A row stays the same object until its message, or the one before it, changes. */
export const toRows = (messages: ShownMessage[], timeZone: string) =>
  messages.map((message, at) => {
    const [before, known] = [messages[at - 1], rows.get(message)];
    if (known?.timeZone === timeZone && known.before === before) return known;
    const row = { message, before, timeZone, ...headingsOf(message, before, timeZone) };
    rows.set(message, row);
    return row;
  });
