import { space, themed } from '../../theme';
import { Icon, type IconName } from './Icon';
import { fieldBox } from './Input';
import { Labelled } from './Labelled';
import { Stack } from './Stack';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  label: string;
  icon: IconName;
  value: string;
  error?: string;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({ label, icon, value, error, onPress }: Props) {
  return (
    <Labelled label={label} error={error}>
      <Tap label={`${label}: ${value}`} onPress={onPress} style={useStyles().box}>
        <Icon name={icon} tone="quiet" />
        <Stack fill>
          <Txt kind="input">{value}</Txt>
        </Stack>
        <Icon name="chevron-down" tone="quiet" scale="sm" />
      </Tap>
    </Labelled>
  );
}

const useStyles = themed((palette) => ({
  box: { ...fieldBox(palette), flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
