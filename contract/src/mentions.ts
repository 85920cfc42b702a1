const MENTION = /<@([0-9a-f-]{36})>/;

export const mentionToken = (userId: string) => `<@${userId}>`;

export type BodyPart = { text: string } | { userId: string };

/** A message's body as its runs of text and its mentions. */
export function splitMentions(body: string): BodyPart[] {
  return body.split(MENTION).flatMap<BodyPart>((piece, at) => {
    if (at % 2 === 1) return { userId: piece };
    return piece ? { text: piece } : [];
  });
}

/** The body as plain text, with each mention written as "@name". */
export function spellMentions(body: string, nameOf: (userId: string) => string) {
  return splitMentions(body)
    .map((part) => ('text' in part ? part.text : `@${nameOf(part.userId)}`))
    .join('');
}
