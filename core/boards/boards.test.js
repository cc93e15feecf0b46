import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { entriesFrom, isAsShared, sharedKeysOf } from './entries.js';
import { shareIdIn } from './links.js';
import { rankBlock } from './ranking.js';

function standings(scoreType, scores, waiting = []) {
  const entries = Object.entries(scores).map(([userId, score]) => ({
    userId,
    blockId: 'b',
    scoreType,
    rx: true,
    ...score,
  }));
  const members = [...waiting, ...Object.keys(scores)].map((userId) => ({ userId }));
  return rankBlock({ entries, members }, 'b').map(({ rank, userId }) => `${rank ?? '-'} ${userId}`);
}

test('times rank RX first, then finishers, then the capped by reps; importers with no result come last', () => {
  const scores = {
    fastScaled: { scoreValue: 300, rx: false },
    cappedAt60: { scoreValue: 600, capped: true, extraReps: 60 },
    slow: { scoreValue: 600 },
    cappedAt80: { scoreValue: 600, capped: true, extraReps: 80 },
    fast: { scoreValue: 510 },
  };
  assert.deepEqual(standings('time', scores, ['importer']), [
    '1 fast',
    '2 slow',
    '3 cappedAt80',
    '4 cappedAt60',
    '5 fastScaled',
    '- importer',
  ]);
});

test('rounds and loads rank highest first, and ties share a rank', () => {
  const rounds = {
    a: { scoreValue: 12, extraReps: 7 },
    b: { scoreValue: 11, extraReps: 29 },
    c: { scoreValue: 12, extraReps: 7 },
    d: { scoreValue: 13 },
  };
  assert.deepEqual(standings('rounds', rounds), ['1 d', '2 a', '2 c', '4 b']);
  assert.deepEqual(standings('load', { a: { scoreValue: 100 }, b: { scoreValue: 102.5 } }), ['1 b', '2 a']);
});

test('a rank never depends on who posted first', () => {
  const score = fc.record({ scoreValue: fc.nat(4), extraReps: fc.nat(2), capped: fc.boolean(), rx: fc.boolean() });
  const sameBothWays = (type, scores) => {
    const named = scores.map((value, index) => [`u${index}`, value]);
    const ranks = (pairs) => standings(type, Object.fromEntries(pairs)).sort();
    assert.deepEqual(ranks(named), ranks([...named].reverse()));
  };
  fc.assert(fc.property(fc.constantFrom('time', 'rounds', 'load', 'reps'), fc.array(score), sameBothWays), { seed: 8 });
});

const blocksOf = (reps) => [{ id: 'b', order: 0, format: 'fortime', lines: [{ movement: 'burpee', reps }] }];
const attempt = (startedAt, timeSec, reps = 100) => ({
  startedAt,
  state: 'finished',
  workoutSnapshot: { blocks: blocksOf(reps) },
  blockResults: [{ blockId: 'b', scoreType: 'time', timeSec, rx: true }],
});
const SHARED = sharedKeysOf(blocksOf(100));

test('the latest attempt is the one on the board, and with none the entry is withdrawn', () => {
  const [[, entry]] = entriesFrom([attempt('2027-01-05T06:00:00Z', 520), attempt('2027-01-04T06:00:00Z', 480)], SHARED);
  assert.equal(entry.scoreValue, 520);
  assert.deepEqual(entriesFrom([], SHARED), [['b', null]]);
});

test('an athlete who cut the reps in their copy posts as scaled', () => {
  const [[, entry]] = entriesFrom([attempt('2027-01-05T06:00:00Z', 200, 50)], SHARED);
  assert.equal(entry.rx, false);
  assert.equal(isAsShared({ shareId: 's', sharedKeys: SHARED, blocks: blocksOf(100) }), true);
  assert.equal(isAsShared({ shareId: 's', sharedKeys: SHARED, blocks: blocksOf(50) }), false);
});

test('a link is found however it was pasted', () => {
  const id = 'Ab3_-9xYzAb3_-9xYzAb3Q';
  for (const text of [
    `https://gym.example/s/${id}`,
    ` Today: https://gym.example/s/${id}?from=chat.\n`,
    `workouttimerlog://s/${id}`,
    ` ${id} `,
  ])
    assert.equal(shareIdIn(text), id);
  for (const text of ['', 'https://gym.example/s/short', `https://gym.example/s/${id}x`])
    assert.equal(shareIdIn(text), null);
});
