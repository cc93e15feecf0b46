import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary, Text } from '.';

test('a screen that fails offers a way back, and another try', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onLeave = jest.fn();
  let isBroken = true;
  function Screen() {
    if (isBroken) throw new Error('Broken');
    return <Text>Fran</Text>;
  }
  render(
    <ErrorBoundary onLeave={onLeave}>
      <Screen />
    </ErrorBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(onLeave).toHaveBeenCalledTimes(1);
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Fran')).toBeOnTheScreen();
});
