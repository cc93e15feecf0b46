import { useEffect, useState } from 'react';
import { Loading } from '@/shared/components';

let loaded = null;

// React.lazy would hold each screen back for Suspense's 300 ms throttle.
function useLaterScreens() {
  const [outcome, setOutcome] = useState(loaded ? { module: loaded } : {});
  useEffect(() => {
    if (outcome.module) return;
    import('./laterScreens').then(
      (module) => setOutcome({ module: (loaded = module) }),
      (error) => setOutcome({ error }),
    );
  }, [outcome.module]);
  return outcome;
}

/** A component that stands for an export of laterScreens.js, and fetches that file when it first shows. */
export function later(name, { background = false } = {}) {
  return function Later(props) {
    const { module, error } = useLaterScreens();
    if (error && !background) throw error;
    const Component = module?.[name];
    if (Component) return <Component {...props} />;
    return background ? null : <Loading />;
  };
}
