import Ionicons from '@expo/vector-icons/Ionicons';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Keyboard, Platform, Pressable, Text, View } from 'react-native';
import { corner, darkPalette, size, space, themed, typeScale, usePalette } from '../../theme';
import { fullDayLabel } from '../../utils/days';
import { clockLabel } from '../../utils/zonedTime';
import type { WhenPickerProps } from '../device';

/** The value belongs to no zone. In UTC no hour is skipped or repeated, wherever the phone is. */
const ZONE = 'UTC';

export function WhenPicker({ label, part, value, onChange }: WhenPickerProps) {
  const styles = useStyles();
  const palette = usePalette();
  const picker = {
    mode: part === 'day' ? 'date' : 'time',
    value: new Date(`${value.day}T${value.time}:00Z`),
    timeZoneName: ZONE,
    onValueChange: (_event: unknown, picked: Date) => {
      const text = picked.toISOString();
      onChange({ ...value, [part]: part === 'day' ? text.slice(0, 10) : text.slice(11, 16) });
    },
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <View style={styles.row}>
        <DateTimePicker
          {...picker}
          accessibilityLabel={label}
          display="compact"
          accentColor={palette.accentText}
          themeVariant={palette === darkPalette ? 'dark' : 'light'}
        />
      </View>
    );
  }

  const shown = part === 'day' ? fullDayLabel(value.day) : clockLabel(picker.value, ZONE);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      style={({ pressed }) => [styles.row, styles.field, pressed && styles.pressed]}
      onPress={() => {
        Keyboard.dismiss();
        DateTimePickerAndroid.open(picker);
      }}
    >
      <Ionicons name={part === 'day' ? 'calendar-outline' : 'time-outline'} size={size.icon.md} color={palette.quiet} />
      <Text style={styles.text}>{shown}</Text>
    </Pressable>
  );
}

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: size.control.medium },
  field: { gap: space.sm, paddingHorizontal: space.md, borderRadius: corner.field, backgroundColor: palette.field },
  pressed: { backgroundColor: palette.line },
  text: { ...typeScale.input, flexShrink: 1, color: palette.text },
}));
