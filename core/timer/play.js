// Lays a run's taps over its timeline. The result covers the whole run in active time: the past as it went, and the
// future as it goes if nobody taps again. So it changes with each action, and never with the time.
import { LIMITS } from '../limits.js';
import { clockGroups } from '../rounds.js';
import { activeTime, runTime, tapsOf } from './run.js';
import { stepsOf, stretchesOf } from './steps.js';

export const LEAD_IN_SEC = 10;
/** A clock with no end of its own stops here: nobody is training any more. */
const FORGOTTEN_MS = LIMITS.blockSec * 1000;
const LEAVING = ['finish', 'fail', 'start'];

/** Adds the segment that a step turns into, and returns the tap that ended it, if one did. */
function playStep(tape, { lengthSec, endsOn, ...step }) {
  const startMs = tape.atMs;
  const ownEndMs = lengthSec == null ? Infinity : startMs + lengthSec * 1000;
  const dueMs = Math.min(ownEndMs, step.limit?.untilMs ?? Infinity);
  const marks = [];
  let endTap = null;
  while (!endTap && tape.taps[tape.nextTap]?.at < dueMs) {
    const tap = tape.taps[tape.nextTap++];
    if (endsOn.includes(tap.type) || LEAVING.includes(tap.type)) endTap = tap;
    else marks.push(tap);
  }
  tape.atMs = endTap?.at ?? dueMs;
  const isTimed = lengthSec != null;
  const skippable = endsOn.includes('skip');
  const index = tape.segments.length;
  tape.segments.push({ ...step, index, startMs, dueMs, endMs: tape.atMs, isTimed, skippable, marks, endTap });
  return endTap;
}

/** Returns the tap that left the group, 'timeUp', or null once every step is done. */
function playBlock(tape, block, place) {
  const steps = stepsOf(block);
  let endTap = null;
  for (let step = steps.next(); !step.done; step = steps.next(endTap)) {
    if (tape.atMs >= place.limit.untilMs) return 'timeUp';
    endTap = playStep(tape, { ...step.value, ...place, block });
    if (LEAVING.includes(endTap?.type)) return endTap;
    if (!endTap && tape.atMs === place.limit.untilMs) return 'timeUp';
  }
  return null;
}

function limitOf({ kind, lengthSec }, fromMs) {
  return lengthSec == null
    ? { kind: 'forgotten', fromMs, untilMs: fromMs + FORGOTTEN_MS }
    : { kind, fromMs, untilMs: fromMs + lengthSec * 1000 };
}

/** Runs a group's one clock, and returns the tap that left it, if one did. */
function playGroup(tape, attempt) {
  const { group, groupIndex } = attempt;
  for (const stretch of stretchesOf(group)) {
    const limit = limitOf(stretch, tape.atMs);
    for (const block of stretch.blocks) {
      const outcome = playBlock(tape, block, { groupIndex, attempt, limit });
      if (outcome === 'timeUp') {
        attempt.capped ||= limit.kind === 'cap';
        attempt.forgotten = limit.kind === 'forgotten';
        if (attempt.forgotten) return null;
      } else if (outcome) return outcome;

      const isLast = block === stretch.blocks.at(-1);
      if (block.restAfterSec > 0 && block !== group.at(-1) && (isLast || outcome !== 'timeUp')) {
        const rest = { kind: 'rest', lengthSec: block.restAfterSec, endsOn: ['skip'], groupIndex, attempt, block };
        const endTap = playStep(tape, { ...rest, limit: isLast ? null : limit });
        if (LEAVING.includes(endTap?.type)) return endTap;
      }
    }
  }
  return null;
}

function playAttempt(tape, groupIndex, { leftInLeadIn = false } = {}) {
  const first = tape.segments.length;
  const attempt = { groupIndex, group: tape.groups[groupIndex], startMs: tape.atMs, capped: false, forgotten: false };
  const endTap = leftInLeadIn ? null : playGroup(tape, attempt);
  Object.assign(attempt, { endMs: tape.atMs, endTap, segments: tape.segments.slice(first) });
  // Starting another block abandons this one.
  if (endTap?.type === 'start') return startOf(endTap);
  tape.attempts.push(attempt);
  return attempt.forgotten ? null : afterGroup(tape, groupIndex, attempt.group.at(-1).restAfterSec);
}

const startOf = (tap) => ({ kind: 'leadIn', groupIndex: tap.groupIndex, lengthSec: LEAD_IN_SEC });

/** What follows a group: the coach's rest or a wait before the next one that is not done yet, or null at the end. */
function afterGroup(tape, doneIndex, restSec) {
  if (tape.alone) return null;
  const isOpen = (index) => index > doneIndex && !tape.attempts.some((attempt) => attempt.groupIndex === index);
  const groupIndex = tape.groups.findIndex((_, index) => isOpen(index));
  if (groupIndex < 0) return null;
  return restSec > 0 ? { kind: 'break', groupIndex, lengthSec: restSec } : { kind: 'waiting', groupIndex };
}

/** Plays a lead-in, a break or a wait, and the group that it leads to. Returns the next of those, or null. */
function playApproach(tape, approach) {
  const { kind, groupIndex } = approach;
  const waits = kind === 'waiting';
  const limit = waits ? limitOf({}, tape.atMs) : null;
  const endTap = playStep(tape, { ...approach, limit, endsOn: waits ? ['pass'] : ['skip', 'pass'] });
  if (endTap?.type === 'start') return startOf(endTap);
  if (endTap?.type === 'pass') return afterGroup(tape, groupIndex);
  if (endTap ? endTap.type === 'skip' : !waits) return playAttempt(tape, groupIndex);
  return kind === 'leadIn' ? playAttempt(tape, groupIndex, { leftInLeadIn: true }) : null;
}

/**
 * `{ groups, segments, attempts, endMs, pacing }`. A segment's `kind` is `leadIn`, `work`, `rest`, `break` (the coach's
 * rest between blocks), `waiting` (for Start) or `over`. It would end at `dueMs` and did at `endMs`; `marks` are the taps
 * within it. An attempt is one go at a group, and a later one replaces an earlier.
 */
export function playRun(run) {
  const groups = clockGroups(run.workoutSnapshot.blocks);
  const { taps, pacing } = tapsOf(run);
  const chosen = groups.findIndex((group) => group.some((block) => block.id === run.blockId));
  const tape = { groups, taps, alone: chosen >= 0, nextTap: 0, atMs: 0, segments: [], attempts: [] };

  let approach = groups.length > 0 ? startOf({ groupIndex: Math.max(0, chosen) }) : null;
  for (;;) {
    while (approach) approach = playApproach(tape, approach);
    // A block can be redone after the end.
    let endTap = playStep(tape, { kind: 'over', endsOn: [] });
    while (endTap && endTap.type !== 'start') {
      tape.atMs = tape.segments.pop().startMs;
      endTap = playStep(tape, { kind: 'over', endsOn: [] });
    }
    if (!endTap) break;
    approach = startOf(endTap);
  }
  return { groups, segments: tape.segments, attempts: tape.attempts, endMs: tape.segments.at(-1).startMs, pacing };
}

export const activeTimeAt = (run, play, now) => activeTime(play.pacing, runTime(run, now));

/** The segment under way at an active time. */
export function segmentAt({ segments }, activeMs) {
  let [low, high] = [0, segments.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (segments[middle].startMs <= activeMs) low = middle;
    else high = middle - 1;
  }
  return segments[low];
}

/** The last attempt at each group that had ended by an active time, in the workout's order. */
export function finishedAttempts(play, activeMs) {
  const ended = play.attempts.filter((attempt) => attempt.endMs <= activeMs);
  const latest = new Map(ended.map((attempt) => [attempt.groupIndex, attempt]));
  return [...latest.values()].sort((a, b) => a.groupIndex - b.groupIndex);
}

/** The segments of a segment's attempt, up to and including it. */
export const segmentsUpTo = (segment) =>
  segment.attempt.segments.slice(0, segment.index - segment.attempt.segments[0].index + 1);

/** Every tap within some segments, in order. */
export const tapsIn = (segments) => segments.flatMap(({ marks, endTap }) => (endTap ? [...marks, endTap] : marks));
