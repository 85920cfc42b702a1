import { expect, test } from 'vitest';
import { openShelf } from '../../src/services/shelf';
import { memoryStorage } from '../support/phone';

test('the shelf stays within Android’s storage: a long list keeps its start, and the oldest copies go', async () => {
  const storage = memoryStorage();
  const shelf = await openShelf(storage, 'shelf:');
  const list = Array.from({ length: 1000 }, (_, n) => String(n).padEnd(1197));
  for (const name of 'abcdef') shelf.put(name, list);
  await shelf.close();

  const kept = (await openShelf(storage, 'shelf:')).take('');
  expect(kept).toEqual(['e', 'f'].map((name) => [name, list.slice(0, 500)]));
});

test('a copy that is damaged is passed over', async () => {
  const storage = memoryStorage();
  await storage.setItem('shelf:bad', '{"cut off');
  await storage.setItem('shelf:good', '[1]');
  expect((await openShelf(storage, 'shelf:')).take('')).toEqual([['good', [1]]]);
});
