import { useEffect, useState } from 'react';

/** `run(task)` gives the task a signal, which aborts on `cancel()` and when the screen is left. */
export function useCancellable() {
  const [controller, setController] = useState(null);
  useEffect(() => () => controller?.abort(), [controller]);

  async function run(task) {
    const own = new AbortController();
    setController(own);
    try {
      await task(own.signal);
    } finally {
      setController((current) => (current === own ? null : current));
    }
  }
  return { running: controller !== null, run, cancel: () => setController(null) };
}
