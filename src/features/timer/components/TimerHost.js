import { useEffect, useMemo } from 'react';
import { resultToBeat } from '@core/timer/laps';
import { keepScreenAwake } from '@/platform/keepAwake';
import { preloadSounds } from '@/platform/sound';
import { useAttempts } from '@/state/history';
import { useHandOver } from '../hooks/useHandOver';
import { useMoment, useRunner } from '../hooks/useRunner';
import { Flash } from './Flash';

/** Apart from the host, so that history is read only once a timer runs. */
function Pacemaker({ group }) {
  const runner = useRunner();
  const { attempts } = useAttempts(group);
  const best = useMemo(() => resultToBeat(attempts.map((attempt) => attempt.result)), [attempts]);
  useEffect(() => {
    runner.raceAgainst(best);
    return () => runner.raceAgainst(null);
  }, [best, runner]);
  return null;
}

/** Keeps a run going whichever screen is showing. */
export function TimerHost() {
  const runner = useRunner();
  const running = useMoment((moment) => moment.running);
  const flash = useMoment((moment) => moment.flash);
  // The first block stands for its group, whose array is made anew with each tap.
  const firstBlock = useMoment(({ scene }) => scene?.group?.[0]);
  const group = useMemo(() => firstBlock && runner.getSnapshot().scene.group, [firstBlock, runner]);

  useEffect(() => {
    preloadSounds();
    return runner.attach();
  }, [runner]);
  useEffect(() => (running ? keepScreenAwake('running timer') : undefined), [running]);
  useHandOver();

  return (
    <>
      {group && <Pacemaker group={group} />}
      <Flash flash={flash} />
    </>
  );
}
