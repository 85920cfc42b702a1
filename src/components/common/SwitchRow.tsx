import { Pressable, Switch } from 'react-native';
import { usePalette } from '../../theme';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  note?: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function SwitchRow({ title, note, on, onChange }: Props) {
  const { accent, quiet, white } = usePalette();
  const thumb = { thumbColor: white, activeThumbColor: white };
  const toggle = (
    <Switch
      aria-label={title}
      value={on}
      onValueChange={onChange}
      trackColor={{ true: accent, false: quiet }}
      {...thumb}
    />
  );
  // The whole row takes a tap. Screen readers meet only the switch.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!on)}>
      <ListRow title={title} note={note} trail={toggle} />
    </Pressable>
  );
}
