import { fireEvent, screen } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';
import { selectMaxes, selectProfile } from '@/state';
import { renderWithStore } from '@/state/testing/renderWithStore';
import { OnboardingScreen } from './OnboardingScreen';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

function openOnPhone({ measurementSystem, firstWeekday }) {
  getLocales.mockReturnValue([{ measurementSystem }]);
  getCalendars.mockReturnValue([{ firstWeekday }]);
  return renderWithStore(<OnboardingScreen />, { profile: { onboarded: false } }).store;
}

test('on an American phone, Skip still gives pounds and weeks that start on Sunday', () => {
  const store = openOnPhone({ measurementSystem: 'us', firstWeekday: 1 });
  fireEvent.press(screen.getByRole('button', { name: 'Skip' }));
  expect(selectProfile(store.getState())).toMatchObject({ unit: 'lb', weekStart: 0, onboarded: true });
});

test('only the lifts that were filled in get a max, decimal comma included', () => {
  const store = openOnPhone({ measurementSystem: 'uk', firstWeekday: 2 });
  fireEvent.changeText(screen.getByLabelText('Deadlift'), '162,5');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(selectMaxes(store.getState())).toMatchObject([{ movement: 'deadlift', oneRmKg: 162.5, source: 'entered' }]);
  expect(selectProfile(store.getState())).toMatchObject({ unit: 'kg', weekStart: 1, onboarded: true });
});
