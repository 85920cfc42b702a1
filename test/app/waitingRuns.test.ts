import { expect, test } from 'vitest';
import { withRunWrites } from '../../src/stores/writes/runs';

const date = (id, seriesId, day) => ({ id, seriesId, startsAt: `2027-02-${day}T18:00:00.000Z`, state: 'upcoming' });
const board = [
  date('first', 'track', '02'),
  date('second', 'track', '09'),
  date('third', 'track', '16'),
  date('other', null, '20'),
];

test.each([
  ['this', ['second']],
  ['later', ['second', 'third']],
])('a waiting cancellation that reaches "%s" shows on %j', (reach, ids) => {
  const shown = withRunWrites(board, [{ kind: 'run.cancel', runId: 'second', cancellation: { reach } }], 'me');
  expect(shown.filter((run) => run.state === 'cancelled' && run.waiting).map((run) => run.id)).toEqual(ids);
});
