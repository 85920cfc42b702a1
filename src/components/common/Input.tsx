import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { corner, type Palette, size, space, themed, typeScale, usePalette } from '../../theme';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, invalid, style, ...rest }: InputProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.quiet}
      cursorColor={palette.accent}
      maxFontSizeMultiplier={1.8}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      {...rest}
      style={[
        styles.input,
        rest.multiline && styles.lines,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}

export const fieldBox = (palette: Palette) => ({
  minHeight: size.control.medium,
  paddingHorizontal: space.lg,
  paddingVertical: space.md,
  borderWidth: 1,
  borderRadius: corner.field,
  borderColor: palette.line,
  backgroundColor: palette.field,
});

const useStyles = themed((palette) => ({
  input: { ...fieldBox(palette), ...typeScale.input, color: palette.text, outlineStyle: 'solid', outlineWidth: 0 },
  lines: { minHeight: 2 * size.control.medium, textAlignVertical: 'top' },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.error },
}));
