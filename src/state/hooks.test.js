import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { aSession, aWorkout } from '@core/testing/sampleRecords';
import { deleteWorkout, saveWorkouts, useSessionIndex, useWorkout, useWorkoutsBetween } from '.';
import { renderWithStore } from './testing/renderWithStore';

function Week() {
  const { workouts, ready } = useWorkoutsBetween('2025-01-27', '2025-02-02');
  return <Text>{ready ? `week: ${workouts.map(({ id }) => id)}` : 'loading'}</Text>;
}

function Detail({ id }) {
  const { workout, ready } = useWorkout(id);
  return <Text>{ready ? (workout?.title ?? 'workout removed') : 'loading'}</Text>;
}

function History() {
  const { summaries, ready } = useSessionIndex();
  return <Text>{ready ? `history: ${summaries.map(({ id }) => id)}` : 'loading'}</Text>;
}

test('a week across two months lists its workouts oldest first, and follows a move', async () => {
  const workouts = [aWorkout('b', '2025-02-01'), aWorkout('a', '2025-01-28'), aWorkout('c', '2025-02-03')];
  const { store } = renderWithStore(<Week />, { workouts });
  expect(screen.getByText('week: a,b')).toBeTruthy();
  await act(async () => store.dispatch(saveWorkouts([aWorkout('a', '2025-02-02')])));
  expect(screen.getByText('week: b,a')).toBeTruthy();
});

test('a deleted workout reads as removed, and Undo brings it back', async () => {
  const { store } = renderWithStore(<Detail id="a" />, { workouts: [aWorkout('a')] });
  const deleted = await act(() => store.dispatch(deleteWorkout('a')));
  expect(screen.getByText('workout removed')).toBeTruthy();
  await act(async () => store.dispatch(saveWorkouts([deleted])));
  expect(screen.getByText('Workout a')).toBeTruthy();
});

test('the index holds all of history, oldest first', () => {
  renderWithStore(<History />, { sessions: [aSession('new', '2025-03-01'), aSession('old', '2019-06-01')] });
  expect(screen.getByText('history: old,new')).toBeTruthy();
});

test('an empty history is ready too', () => {
  renderWithStore(<History />);
  expect(screen.getByText('history:')).toBeTruthy();
});
