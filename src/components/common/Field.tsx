import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Input, type InputProps } from './Input';
import { Labelled } from './Labelled';

interface Props<Values extends FieldValues, Checked> extends InputProps {
  control: Control<Values, unknown, Checked>;
  name: FieldPath<Values>;
  optional?: boolean;
}

/** A form's text field. */
export function Field<Values extends FieldValues, Checked>({
  control,
  name,
  optional,
  ...input
}: Props<Values, Checked>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Labelled label={input.label} optional={optional} error={fieldState.error?.message}>
      <Input {...input} ref={ref} value={value ?? ''} onChangeText={onChange} invalid={fieldState.invalid} />
    </Labelled>
  );
}
