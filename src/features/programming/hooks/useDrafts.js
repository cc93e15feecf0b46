import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { selectLocal, setLocal } from '@/state';

/** Reads and writes the drafts kept on the device under `key`, always from the store's latest state. */
export function useDrafts(key) {
  const store = useStore();
  return useMemo(() => {
    const all = () => selectLocal(store.getState(), key) ?? {};
    return {
      get: (id) => draftIn(all(), id),
      put: (id, draft) => store.dispatch(setLocal(key, { ...all(), [id]: draft })),
      remove(id) {
        const { [id]: _removed, ...others } = all();
        store.dispatch(setLocal(key, Object.keys(others).length > 0 ? others : null));
      },
    };
  }, [store, key]);
}

/** The id comes from the address, so it may be any text. */
export const draftIn = (drafts, id) => (drafts && Object.hasOwn(drafts, id) ? drafts[id] : undefined);
