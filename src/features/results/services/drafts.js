import { finishedSession } from '@core/scores/draft';
import { selectAthlete, selectLocal, setLocal } from '@/state';
import { storeSession } from './sessions';

const DRAFTS = 'resultDrafts';

const draftsIn = (state) => selectLocal(state, DRAFTS) ?? {};

export const selectDraft = (state, id) => (Object.hasOwn(draftsIn(state), id) ? draftsIn(state)[id] : null);

/** Keeps a new draft, unless that session has one already. */
export const openDraft = (draft) => (dispatch, getState) =>
  dispatch(setLocal(DRAFTS, { [draft.session.id]: draft, ...draftsIn(getState()) }));

/** `change(draft, athlete)` returns the new draft. */
export const changeDraft = (id, change) => (dispatch, getState) => {
  const draft = selectDraft(getState(), id);
  const changed = draft && change(draft, selectAthlete(getState()));
  if (changed !== draft) dispatch(setLocal(DRAFTS, { ...draftsIn(getState()), [id]: changed }));
};

export const removeDraft = (id) => (dispatch, getState) => {
  const { [id]: removed, ...others } = draftsIn(getState());
  if (removed) dispatch(setLocal(DRAFTS, Object.keys(others).length > 0 ? others : null));
};

/** Removes a draft together with the finished run that it came from. */
export const closeDraft = (id) => (dispatch, getState) => {
  if (selectLocal(getState(), 'run')?.id === id) dispatch(setLocal('run', null));
  dispatch(removeDraft(id));
};

/** Whether the draft holds anything that opening it again would not bring back. */
export const holdsWork = (draft) => Boolean(draft.fromRun || draft.touched);

export const removeIfEmpty = (id) => (dispatch, getState) => {
  const draft = selectDraft(getState(), id);
  if (draft && !holdsWork(draft)) dispatch(removeDraft(id));
};

/** Puts the draft in the log, and returns whether it went in. If it did not, the draft stays. */
export const saveDraft = (id) => (dispatch, getState) => {
  const draft = selectDraft(getState(), id);
  const saved = draft != null && dispatch(storeSession(finishedSession(draft, selectAthlete(getState()), Date.now())));
  if (saved) dispatch(closeDraft(id));
  return saved;
};
