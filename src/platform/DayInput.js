import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text, View } from 'react-native';
import { localDay, noonOf } from '@core/days';

export function DayInput({ label, value, text, max, onChange, boxStyle, textStyle }) {
  const picker = {
    mode: 'date',
    value: noonOf(value),
    maximumDate: max ? noonOf(max) : undefined,
    onValueChange: (_event, date) => onChange(localDay(date)),
  };
  const box = [boxStyle, { justifyContent: 'center', alignItems: 'flex-start' }];
  if (Platform.OS === 'ios') {
    return (
      <View style={box}>
        <DateTimePicker {...picker} display="compact" themeVariant="dark" accessibilityLabel={label} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      style={box}
      onPress={() => DateTimePickerAndroid.open(picker)}
    >
      <Text style={textStyle}>{text}</Text>
    </Pressable>
  );
}
