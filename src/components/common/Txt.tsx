import { StyleSheet, Text, type TextProps } from 'react-native';
import { type Tone, typeScale, usePalette } from '../../theme';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  tone?: Tone;
  centred?: boolean;
}

/** Large system text may double body text. What is already large grows less. */
const LARGEST_SCALED = 30;

export function Txt({ kind = 'body', tone = 'text', centred, style, ...rest }: Props) {
  const color = usePalette()[tone];
  const growth = Math.max(1.2, Math.min(2, LARGEST_SCALED / typeScale[kind].fontSize));
  return (
    <Text
      maxFontSizeMultiplier={growth}
      {...rest}
      style={[styles.base, styles[kind], centred && styles.centred, { color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
