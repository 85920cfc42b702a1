import { ActivityIndicator, View } from 'react-native';
import { corner, size, space, themed, type Tone, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

const INKS = { filled: 'ink', grey: 'text', outlined: 'text', bare: 'accentText', danger: 'error' } satisfies Record<
  string,
  Tone
>;

export interface ButtonProps {
  title: string;
  onPress: () => void;
  /** What a screen reader says, where the title is not enough. */
  label?: string;
  look?: keyof typeof INKS;
  height?: keyof typeof size.control;
  icon?: IconName;
  /** Shows that it opens a list of choices. */
  menu?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  title,
  onPress,
  label = title,
  look = 'filled',
  height = 'medium',
  icon,
  menu,
  busy,
  disabled,
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const ink = INKS[look];
  return (
    <Tap
      label={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={disabled && styles.disabled}
    >
      <View style={[styles.pill, styles[look], { minHeight: size.control[height] }]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[ink]} />
        ) : (
          icon && <Icon name={icon} tone={ink} scale={height === 'small' ? 'sm' : 'md'} />
        )}
        <Txt kind={height === 'large' ? 'heading' : 'label'} tone={ink} centred>
          {title}
        </Txt>
        {menu && <Icon name="chevron-down" tone={ink} scale="sm" />}
      </View>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
  },
  filled: { backgroundColor: palette.accent, paddingHorizontal: space.xl },
  grey: { backgroundColor: palette.field },
  outlined: { borderWidth: 1, borderColor: palette.line, backgroundColor: palette.card },
  bare: { paddingHorizontal: 0, gap: space.xs },
  danger: { borderWidth: 1, borderColor: palette.error },
  disabled: { opacity: 0.4 },
}));
