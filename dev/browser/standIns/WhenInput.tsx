import type { WhenPickerProps } from '../../../src/device/device';
import { darkPalette, usePalette } from '../../../src/theme';

/** The browser's own date and time fields. Half-typed values, such as the year 0002, are not passed on. */
export function WhenInput({ label, part, value, onChange }: WhenPickerProps) {
  const palette = usePalette();
  return (
    <input
      className="when"
      aria-label={label}
      required
      {...(part === 'day' ? { type: 'date', min: '1900-01-01', max: '2099-12-31' } : { type: 'time' })}
      ref={(input) => {
        if (input && input !== document.activeElement) input.value = value[part];
      }}
      onChange={({ target }) => target.validity.valid && onChange({ ...value, [part]: target.value })}
      style={{
        background: palette.field,
        borderColor: palette.line,
        color: palette.text,
        colorScheme: palette === darkPalette ? 'dark' : 'light',
      }}
    />
  );
}
