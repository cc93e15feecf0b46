import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { loggedSets, obstacleToSaving } from '@core/scores/draft';
import { doubtfulSets } from '@core/scores/secondLook';
import { useAthlete, useLocal, useSession } from '@/state';
import { useLiftHistory } from '@/state/history';
import { closeDraft, holdsWork, removeDraft, saveDraft } from '../services/drafts';
import { withUndo } from '../services/sessions';
import { leave } from '../services/ways';

/** Save, Discard and Undo, and the question that is being asked before one of them, if any. */
export function useDraftActions(draft, { onBlocked }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const athlete = useAthlete();
  const { lifts } = useLiftHistory();
  const { id } = draft.session;
  const { session: logged } = useSession(draft.editing ? id : null);
  const run = useLocal('run');
  const [question, setQuestion] = useState(null);
  const [hasTried, setHasTried] = useState(false);
  const obstacle = obstacleToSaving(draft, athlete);

  function commit() {
    setQuestion(null);
    const saving = logged ? withUndo(logged, 'results.entry.updated', saveDraft(id)) : saveDraft(id);
    if (!dispatch(saving)) return;
    const below = navigation.getState().routes.at(-2);
    if (below?.name === 'SessionReview' && below.params.sessionId === id) navigation.goBack();
    else navigation.replace('SessionReview', { sessionId: id, ...(!draft.editing && { justSaved: '1' }) });
  }

  function save() {
    setHasTried(true);
    if (obstacle) return onBlocked(obstacle);
    const confirmed = logged?.blockResults.flatMap((result) => result.sets);
    const doubts = doubtfulSets(loggedSets(draft, athlete), { athlete, lifts, sessionId: id, confirmed });
    return doubts.length > 0 ? setQuestion({ doubts }) : commit();
  }

  function throwAway() {
    setQuestion(null);
    leave(navigation);
    dispatch(closeDraft(id));
  }

  function undoFinish() {
    dispatch(removeDraft(id));
    navigation.replace('Timer', { undoFinish: '1' });
  }

  return {
    obstacle: hasTried ? obstacle : null,
    question,
    closeQuestion: () => setQuestion(null),
    save,
    commit,
    discard: () => (holdsWork(draft) ? setQuestion({ discarding: true }) : throwAway()),
    throwAway,
    undoFinish: draft.fromRun && run?.id === id ? undoFinish : null,
  };
}
