import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { EDITOR_DRAFTS, workoutOfDraft } from '@core/programming/drafts';
import { saveWorkouts, useLocal, useWorkout } from '@/state';
import { draftIn, useDrafts } from './useDrafts';

const UNDO_STEPS = 100;

/**
 * The workout being edited. Every change is written to the device at once, as a draft, and can be undone.
 * `blank` is what to start from when neither a draft nor a workout has this id.
 */
export function useEditorDraft(id, blank) {
  const dispatch = useDispatch();
  const drafts = useDrafts(EDITOR_DRAFTS);
  const draft = draftIn(useLocal(EDITOR_DRAFTS), id);
  // Looking for a workout that was never saved would read the whole index.
  const isNew = draft ? draft.base.createdAt == null : blank != null;
  const { workout: stored, ready } = useWorkout(isNew ? null : id);
  const [steps, setSteps] = useState([]);
  const base = stored ?? blank;

  /** `change(workout)` returns the fields to replace. Edits in a row with the same `stepName` are undone together. */
  const edit = useCallback(
    (change, stepName) => {
      const before = drafts.get(id);
      const current = before ?? { base, changes: {} };
      drafts.put(id, { ...current, changes: { ...current.changes, ...change(workoutOfDraft(current, stored)) } });
      setSteps((earlier) =>
        stepName && earlier.at(-1)?.stepName === stepName
          ? earlier
          : [...earlier.slice(-UNDO_STEPS), { before, stepName }],
      );
    },
    [drafts, id, base, stored],
  );

  function undo() {
    const { before } = steps.at(-1);
    if (before) drafts.put(id, before);
    else drafts.remove(id);
    setSteps(steps.slice(0, -1));
  }

  /** False if the store refused it, in which case the draft stays. */
  function save(workout) {
    const saved = dispatch(saveWorkouts([workout]));
    if (saved) drafts.remove(id);
    return saved;
  }

  /** Returns a function that brings the draft back. */
  function discard() {
    drafts.remove(id);
    return () => drafts.put(id, draft);
  }

  const workout = draft ? workoutOfDraft(draft, stored) : base;
  return { workout, stored, draft, ready, edit, save, discard, undo, canUndo: steps.length > 0 };
}
