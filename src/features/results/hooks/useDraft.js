import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { changeDraft, removeIfEmpty, selectDraft } from '../services/drafts';

/**
 * `change(fn)` stores `fn(draft, athlete)`. `shown` is the stored draft, or the last there was, so that
 * the form stays in place while its screen slides away after Save.
 */
export function useDraft(id) {
  const dispatch = useDispatch();
  const draft = useSelector((state) => selectDraft(state, id));
  const [last, setLast] = useState(draft);
  if (draft && draft !== last) setLast(draft);

  useEffect(() => () => dispatch(removeIfEmpty(id)), [dispatch, id]);

  const change = useCallback((fn) => dispatch(changeDraft(id, fn)), [dispatch, id]);
  return { shown: draft ?? last, change };
}
