import { readFileSync } from 'node:fs';
import { ClientEvent, PROBLEMS, ServerEvent } from '@chatpace/contract';
import { expect, test } from 'vitest';
import { openApi } from '../../dev/apiDocs/openApi';

test('docs/openapi.json is what `npm run docs:api` makes', async () => {
  expect(JSON.parse(readFileSync('docs/openapi.json', 'utf8'))).toEqual(JSON.parse(await openApi()));
});

test('docs/api.md names every socket event and error code', () => {
  const page = readFileSync('docs/api.md', 'utf8');
  const events = [...ClientEvent.options, ...ServerEvent.options].map((event) => event.shape.type.value);
  expect([...events, ...Object.keys(PROBLEMS)].filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});
