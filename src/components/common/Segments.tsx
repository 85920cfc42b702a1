import { StyleSheet, View } from 'react-native';
import { corner, space, type Tone, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Segment<Value> {
  value: Value;
  title: string;
  /** What it shows while it is the chosen one. */
  chosen?: { icon: IconName; label?: string; fill: Tone; ink: Tone };
}

interface Props<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  track?: Tone;
  /** For switching between views, where it would otherwise set a value. */
  tabs?: boolean;
}

export function Segments<Value extends string>({
  label,
  segments,
  value,
  onChange,
  track = 'field',
  tabs,
}: Props<Value>) {
  const palette = usePalette();
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: palette[track] }]}
    >
      {segments.map(({ value: own, title, chosen }) => {
        const on = own === value;
        const state = tabs
          ? ({ role: 'tab', 'aria-selected': on } as const)
          : ({ role: 'radio', 'aria-checked': on } as const);
        const ink = on ? (chosen?.ink ?? 'ground') : 'quiet';
        return (
          <Tap
            key={own}
            {...state}
            label={on && chosen?.label ? `${title}, ${chosen.label}` : title}
            onPress={() => onChange(own)}
            style={styles.segment}
          >
            <View style={[styles.pill, on && { backgroundColor: palette[chosen?.fill ?? 'text'] }]}>
              {on && chosen && <Icon name={chosen.icon} tone={ink} scale="sm" />}
              <Txt kind="label" tone={ink} numberOfLines={1} adjustsFontSizeToFit>
                {title}
              </Txt>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: corner.pill },
  segment: { flexGrow: 1, flexShrink: 1, padding: space.hair },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: corner.pill,
  },
});
