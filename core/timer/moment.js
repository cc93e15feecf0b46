import { clockFace } from './clockFace.js';
import { activeTimeAt, playRun, segmentAt } from './play.js';
import { standingActions } from './run.js';
import { sceneOf } from './scene.js';

export const NO_MOMENT = {
  run: null,
  stage: null,
  scene: null,
  face: null,
  paused: false,
  running: false,
  canUndo: false,
};

/**
 * All there is to show of a run at a time. Given the `last` moment, whatever has not changed since is reused, so
 * that a tick replays nothing and a screen can tell what to draw again.
 */
export function momentOf({ run, athlete, best = null, now }, last = NO_MOMENT) {
  const play = last.run?.id === run.id && last.run.actions === run.actions ? last.stage.play : playRun(run);
  const activeMs = activeTimeAt(run, play, now);
  const segment = segmentAt(play, activeMs);
  const fresh = { play, athlete, best };
  const stage = Object.keys(fresh).every((key) => last.stage?.[key] === fresh[key]) ? last.stage : fresh;
  const scene = stage === last.stage && segment === last.scene.segment ? last.scene : sceneOf(stage, segment);
  const isOver = scene.kind === 'over';
  const paused = play.pacing.pausedAtMs != null && !isOver;
  const running = !paused && !isOver && scene.kind !== 'waiting';
  const canUndo = !isOver && standingActions(run).length > 0;
  return { run, stage, scene, activeMs, face: clockFace(segment, activeMs), paused, running, canUndo };
}
