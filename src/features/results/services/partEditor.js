import {
  changeResult,
  changeScoreType,
  changeSets,
  draftParts,
  dropMovement,
  leaveOut,
  noteProblem,
} from '@core/scores/draft';

/** The edits that one part of a draft allows. */
export function partEditor(change, index) {
  const apply = (edit, value) => change((draft, athlete) => edit(draft, index, value, athlete));
  const editSets = (draft, athlete, edit) =>
    changeSets(draft, index, edit(draftParts(draft)[index].result.sets), athlete);
  return {
    /** Changes the result. `problems` gives each typed field's unreadable text, or null where it reads well. */
    result: (changes, problems = {}) =>
      change((draft, athlete) => withProblems(changeResult(draft, index, changes, athlete), index, problems)),
    /** `edit(sets)` returns the new sets. */
    sets: (edit, problems = {}) =>
      change((draft, athlete) => withProblems(editSets(draft, athlete, edit), index, problems)),
    drop: (movement) => apply(dropMovement, movement),
    scoreType: (scoreType) => apply(changeScoreType, scoreType),
    leaveOut: (leftOut) => apply(leaveOut, leftOut),
  };
}

const withProblems = (draft, index, problems) =>
  Object.entries(problems).reduce((noted, [field, problem]) => noteProblem(noted, index, field, problem), draft);
