import { LIMITS, mentionToken, splitMentions } from '@chatpace/contract';

/** Where a mention stands in the text. Its place, and not its spelling, tells two people of one name apart. */
interface Span {
  start: number;
  end: number;
  userId: string;
}

/** A message as it is being typed. */
export interface Draft {
  text: string;
  spans: Span[];
  /** Where the last change ended. */
  caret: number;
}

export const NO_DRAFT: Draft = { text: '', spans: [], caret: 0 };

/** A mention that the change touches becomes plain text. */
function splice(draft: Draft, start: number, end: number, inserted: string): Draft {
  const shift = inserted.length - (end - start);
  return {
    text: draft.text.slice(0, start) + inserted + draft.text.slice(end),
    caret: start + inserted.length,
    spans: draft.spans.flatMap((span) => {
      if (span.end <= start) return span;
      return span.start >= end ? { ...span, start: span.start + shift, end: span.end + shift } : [];
    }),
  };
}

/** The smallest change that gives `text`, and starts no later than `from`. */
function changedFrom(draft: Draft, text: string, from: number): Draft {
  const shared = Math.min(draft.text.length, text.length);
  let head = 0;
  while (head < Math.min(shared, from) && draft.text[head] === text[head]) head++;
  let tail = 0;
  while (tail < shared - head && draft.text.at(-1 - tail) === text.at(-1 - tail)) tail++;
  return splice(draft, head, draft.text.length - tail, text.slice(head, text.length - tail));
}

/**
 * The draft once the field holds `text`. Where like characters leave open which of them changed, `selectedFrom`
 * settles it, or else the reading that keeps the most mentions does.
 */
export function retyped(draft: Draft, text: string, selectedFrom?: number): Draft {
  const cut = Math.max(0, draft.text.length - text.length);
  const starts =
    selectedFrom === undefined ? [Infinity, ...draft.spans.map(({ start }) => start - cut)] : [selectedFrom];
  return starts
    .map((from) => changedFrom(draft, text, from))
    .reduce((best, other) => (other.spans.length > best.spans.length ? other : best));
}

const OPEN_MENTION = new RegExp(`(?:^|[\\s(])@((?:[^\\s@][^@\\n]{0,${LIMITS.displayName}})?)$`);

/** What has been typed after an "@" that is not a mention yet. */
export function mentionQuery({ text, spans, caret }: Draft) {
  const typed = OPEN_MENTION.exec(text.slice(0, caret))?.[1];
  return typed === undefined || spans.some((span) => span.start === caret - typed.length - 1) ? null : typed;
}

export function withMention(draft: Draft, userId: string, name: string): Draft {
  const start = draft.caret - (mentionQuery(draft) ?? '').length - 1;
  const next = splice(draft, start, draft.caret, `@${name} `);
  return {
    ...next,
    spans: [...next.spans, { start, end: start + name.length + 1, userId }].sort((a, b) => a.start - b.start),
  };
}

export function toContent({ text, spans }: Draft) {
  const body = spans.reduceRight(
    (done, span) => done.slice(0, span.start) + mentionToken(span.userId) + done.slice(span.end),
    text,
  );
  return { body: body.trim(), mentions: [...new Set(spans.map((span) => span.userId))].slice(0, LIMITS.mentions) };
}

export function toDraft(body: string, nameOf: (userId: string) => string): Draft {
  let text = '';
  const spans: Span[] = [];
  for (const part of splitMentions(body)) {
    const start = text.length;
    text += 'text' in part ? part.text : `@${nameOf(part.userId)}`;
    if ('userId' in part) spans.push({ start, end: text.length, userId: part.userId });
  }
  return { text, spans, caret: text.length };
}
