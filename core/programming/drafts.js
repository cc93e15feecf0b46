// Work that isn't saved yet. Each kind is a device-only document of drafts by id, so one never replaces another.
export const EDITOR_DRAFTS = 'editorDrafts';
export const WEEK_DRAFTS = 'weekDrafts';

/**
 * An editor draft is `{ base, changes }`. Only the fields in `changes` override the stored workout, so one that was
 * shared or moved meanwhile keeps that; `base` stands in for a workout that is new, or was deleted elsewhere.
 */
export const workoutOfDraft = (draft, stored) => ({ ...(stored ?? draft.base), ...draft.changes });
