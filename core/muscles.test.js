import assert from 'node:assert/strict';
import { test } from 'node:test';
import { muscleLoads } from './muscles.js';
import { ATHLETE, sessionOf } from './scores/testing/examples.js';

const did = (...sets) => sessionOf('2025-01-06', [], [{ sets: sets.map((set) => ({ reps: 0, kg: 0, ...set })) }]);
const loadOf = (loads, name) => loads.find(({ muscle }) => muscle === name)?.load ?? 0;
const SQUATS = { movement: 'back squat', reps: 25, kg: 100 };
const PUSH_UPS = { movement: 'push-up', reps: 25 };

test('the most loaded muscle is 1, and the rest follow in order', () => {
  const loads = muscleLoads([did(SQUATS, PUSH_UPS)], ATHLETE);
  assert.deepEqual(loads[0], { muscle: 'quads', load: 1 });
  assert.ok(loads.every(({ load }, index) => load > 0 && load <= (loads[index - 1]?.load ?? 1)));
  assert.ok(loadOf(loads, 'chest') > 0 && loadOf(loads, 'chest') < 0.5);
});

test('a session with no barbell still has a map', () => {
  const sets = [
    PUSH_UPS,
    { movement: 'run', distanceM: 400 },
    { movement: 'row', calories: 20 },
    { movement: 'plank', durationSec: 60 },
  ];
  for (const set of sets) assert.equal(muscleLoads([did(set)], ATHLETE)[0].load, 1);
});

test('a second dumbbell and a second side both add load', () => {
  const curls = { movement: 'dumbbell curl', reps: 10, kg: 15 };
  const biceps = (set) => loadOf(muscleLoads([did(SQUATS, set)], ATHLETE), 'biceps');
  assert.ok(biceps({ ...curls, implements: 2 }) > biceps(curls));
  assert.ok(biceps({ ...curls, perSide: true }) > biceps(curls));
});

test('unknown movements and unfinished sessions load nothing, until the athlete maps the name', () => {
  const own = did({ movement: 'the usual', reps: 10 });
  assert.deepEqual(muscleLoads([own, { ...did(SQUATS), state: 'abandoned' }], ATHLETE), []);
  assert.equal(loadOf(muscleLoads([own], { movementMap: { 'the usual': 'back squat' } }), 'quads'), 1);
});
