import { useRef, useState } from 'react';

/** One call at a time. `run(send)` takes a function that resolves as `callApi` does, and gives its answer back. */
export function useServerCall() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(null);

  async function run(send) {
    if (running.current) return { ok: false, kind: 'cancelled' };
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      const answer = await send();
      if (!answer.ok && answer.kind !== 'cancelled') setFailure(answer);
      return answer;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { busy, failure, run, clearFailure: () => setFailure(null) };
}
