import type { Message, Reaction } from '@chatpace/contract';
import { sql } from 'kysely';
import type { Row } from '../../db/connect';

/** Selected beside a `messages` row, it makes the row fit for `toMessage`. */
export const reactionsColumn = sql<Reaction[]>`(
  select coalesce(json_agg(json_build_object('userId', user_id, 'emoji', emoji) order by reactions.rev), '[]')
  from reactions where message_id = messages.id
)`.as('reactions');

export const toMessage = (row: Row<'messages'> & { reactions: Reaction[] }): Message => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
  editedAt: row.editedAt?.toISOString() ?? null,
  deletedAt: row.deletedAt?.toISOString() ?? null,
});

/** The content of a message that has none. */
export const BLANK = {
  body: '',
  refId: null,
  replyToId: null,
  mediaUrl: null,
  mediaWidth: null,
  mediaHeight: null,
  mentions: [],
} satisfies Partial<Message>;
