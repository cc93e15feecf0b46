import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { DayField, DurationField, NumberField, WeightField } from '.';

const onChange = jest.fn();

function Held({ Input, holds = 'value', initial = null, ...props }) {
  const [value, setValue] = useState(initial);
  const change = (next, problem) => {
    setValue(next);
    onChange(next, problem);
  };
  return <Input label="Field" {...{ [holds]: value }} onChange={change} {...props} />;
}

const type = (text) => fireEvent.changeText(screen.getByLabelText('Field'), text);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test.each(['62.5', '62,5'])('a weight typed as %s is 62.5 kg, on a keypad with a decimal mark', (text) => {
  render(<Held Input={WeightField} holds="kg" unit="kg" />);
  type(text);
  expect(onChange).toHaveBeenLastCalledWith(62.5, null);
  expect(screen.getByDisplayValue(text)).toHaveProp('inputMode', 'decimal');
  press('Increase Field');
  expect(screen.getByDisplayValue('65')).toBeOnTheScreen();
});

test.each([
  ['1,2.5', NumberField, 'notANumber', /Enter a number/],
  ['2,5', NumberField, 'notWhole', /whole number/],
  ['12:75', DurationField, 'secondsOver59', /0 to 59/],
  ['8.5', DurationField, 'notATime', /minutes and seconds/],
])('%s stays in its box with the reason, and the last good value is dropped', (raw, Input, reason, message) => {
  render(<Held Input={Input} initial={10} />);
  type(raw);
  expect(onChange).toHaveBeenLastCalledWith(null, { raw, reason });
  expect(screen.getByDisplayValue(raw)).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test.each(['8:30', '8.30', '8,30'])('a time typed as %s is eight and a half minutes', (text) => {
  render(<Held Input={DurationField} />);
  type(text);
  expect(onChange).toHaveBeenLastCalledWith(510, null);
});

test('a time is picked on wheels, which tell a screen reader their name and value', () => {
  jest.useFakeTimers();
  render(<Held Input={DurationField} initial={720} />);
  press('Pick Field on wheels');
  const seconds = screen.getByLabelText('Field, seconds');
  fireEvent.scroll(seconds, { nativeEvent: { contentOffset: { y: 30 * 48 } } });
  expect(seconds).toHaveProp('accessibilityValue', { text: '30' });
  press('Done');
  expect(onChange).toHaveBeenLastCalledWith(750, null);
  jest.useRealTimers();
});

test("the phone's own picker gives the local day, even late at night", () => {
  render(<Held Input={DayField} initial="2025-01-06" max="2025-01-08" />);
  if (Platform.OS === 'android') press(/^Field: Monday,? 6 January 2025/);
  const picker =
    Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.getByLabelText('Field').props;
  expect([picker.value, picker.maximumDate]).toEqual([new Date(2025, 0, 6, 12), new Date(2025, 0, 8, 12)]);
  act(() => picker.onValueChange({}, new Date(2025, 0, 7, 23, 59)));
  expect(onChange).toHaveBeenLastCalledWith('2025-01-07', undefined);
});
