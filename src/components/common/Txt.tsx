import { StyleSheet, Text, type TextProps } from 'react-native';
import { themed, type Tone, typeScale } from '../../theme';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  tone?: Tone;
  centred?: boolean;
}

/** Large system text may double body text. What is already large grows less. */
const LARGEST_SCALED = 30;

export function Txt({ kind = 'body', tone = 'text', centred, style, ...rest }: Props) {
  const ink = useInks()[tone];
  const growth = Math.max(1.2, Math.min(2, LARGEST_SCALED / typeScale[kind].fontSize));
  return (
    <Text
      maxFontSizeMultiplier={growth}
      {...rest}
      style={[styles.base, styles[kind], centred && styles.centred, ink, style]}
    />
  );
}

const useInks = themed((palette) =>
  Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }])),
);

const styles = StyleSheet.create({
  ...typeScale,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
