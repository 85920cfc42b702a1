import { mentionToken, spellMentions } from '@chatpace/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mentionQuery, NO_DRAFT, retyped, toContent, toDraft, withMention } from '../../src/utils/draft';

const NAMES = ['Sam', 'Sam', 'José María', '@t 🏃'];
const IDS = NAMES.map((_, at) => `00000000-0000-4000-8000-00000000000${at}`);
const nameOf = (id) => NAMES[IDS.indexOf(id)];
const [SAM, OTHER_SAM] = IDS;

const typing = (draft, more) => retyped(draft, draft.text + more);
const mentioning = (draft, id) => withMention(typing(draft, ' @'), id, nameOf(id));

const words = fc.string({ unit: fc.constantFrom(...'Sam @\né🏃'), maxLength: 5 });
const drafts = fc
  .array(fc.tuple(words, fc.constantFrom(...IDS)), { maxLength: 4 })
  .map((parts) => parts.reduce((draft, [text, id]) => mentioning(typing(draft, text), id), NO_DRAFT));

test('whatever is typed, cut or pasted, the message says what the field shows, and can be edited again', () => {
  const changes = fc.array(fc.tuple(fc.nat(40), fc.nat(6), words));
  fc.assert(
    fc.property(drafts, changes, (draft, all) => {
      for (const [from, cut, pasted] of all) {
        const text = draft.text.slice(0, from) + pasted + draft.text.slice(from + cut);
        draft = retyped(draft, text, cut > 1 ? from : undefined);
        expect(draft.text).toBe(text);
      }
      const content = toContent(draft);
      expect(spellMentions(content.body, nameOf)).toBe(draft.text.trim());
      expect(content.mentions.toSorted()).toEqual(IDS.filter((id) => content.body.includes(id)));
      expect(toContent(toDraft(content.body, nameOf))).toEqual(content);
    }),
    { numRuns: 500 },
  );
});

test('a key or a backspace outside the mentions keeps them all', () => {
  fc.assert(
    fc.property(drafts, fc.nat(40), fc.constantFrom(...'Sam @'), (draft, at, key) => {
      fc.pre(draft.spans.every(({ start, end }) => at <= start || at >= end));
      const typed = retyped(draft, draft.text.slice(0, at) + key + draft.text.slice(at));
      expect(typed.spans).toHaveLength(draft.spans.length);
      expect(retyped(typed, draft.text).spans).toEqual(draft.spans);
    }),
    { numRuns: 1000 },
  );
});

test('cutting the first of two people of one name leaves the second', () => {
  const both = mentioning(mentioning(NO_DRAFT, SAM), OTHER_SAM);
  expect(toContent(retyped(both, ' @Sam ', 0)).body).toBe(mentionToken(OTHER_SAM));
});

test.each([
  ['@', ''],
  ['ask @josé m', 'josé m'],
  ['(@Sa', 'Sa'],
  ['sam@example.com', null],
  ['meet @ 6', null],
  ['@Sam\nhello', null],
])('after typing %j, the name asked for is %j', (text, name) => {
  expect(mentionQuery(typing(NO_DRAFT, text))).toBe(name);
});

test('a finished mention asks for no name', () => {
  expect(mentionQuery(typing(mentioning(NO_DRAFT, SAM), 'hi'))).toBeNull();
});
