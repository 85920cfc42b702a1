import type { Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  text: string;
  tone?: Tone;
  lines?: number;
}

/** A short line after an icon. */
export function Fact({ icon, text, tone = 'quiet', lines }: Props) {
  return (
    <Stack row gap="xs">
      <Icon name={icon} tone={tone} scale="sm" />
      <Txt kind="tag" tone={tone} numberOfLines={lines}>
        {text}
      </Txt>
    </Stack>
  );
}
