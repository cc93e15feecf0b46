import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectMaxes } from '@/state';
import { renderWithStore } from '@/state/testing/renderWithStore';
import { MaxesScreen } from './MaxesScreen';

const squat = (id, oneRmKg, day) => ({
  id,
  movement: 'back squat',
  oneRmKg,
  source: 'entered',
  updatedAt: `${day}T12:00:00.000Z`,
});
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const enter = (text) => fireEvent.changeText(screen.getByLabelText('One-rep max'), text);

function open({ movement, maxes }) {
  const navigation = { goBack: jest.fn() };
  const { store } = renderWithStore(<MaxesScreen navigation={navigation} route={{ params: { movement } }} />, {
    maxes,
  });
  const weights = () => selectMaxes(store.getState()).map((max) => max.oneRmKg);
  return { store, navigation, weights };
}

test('"set your max" opens that lift, and saving goes back to the workout', () => {
  const { store, navigation } = open({ movement: 'Deadlifts' });
  enter('1,2.5');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  enter('180');
  press('Save');
  expect(selectMaxes(store.getState())).toMatchObject([{ movement: 'deadlift', oneRmKg: 180 }]);
  expect(navigation.goBack).toHaveBeenCalledTimes(1);
});

test('a new max keeps the old one, and a typo mended the same day leaves no trace', () => {
  const { weights, navigation } = open({ maxes: [squat('old', 100, '2024-01-08')] });
  for (const text of ['150', '105']) {
    press(/^Back squat/);
    enter(text);
    press('Save');
  }
  expect(weights().sort()).toEqual([100, 105]);
  expect(navigation.goBack).not.toHaveBeenCalled();
});

test('removing a max brings the earlier one back into use, and can be undone', () => {
  const { store } = open({ maxes: [squat('old', 100, '2024-01-08'), squat('new', 120, '2024-06-03')] });
  press(/^Back squat/);
  press(/^Remove 120 kg/);
  expect(screen.getByText('100 kg')).toBeOnTheScreen();
  act(() => void store.getState().notice.action.onPress());
  expect(screen.getByText('120 kg')).toBeOnTheScreen();
});
