import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { size, type Tone, usePalette } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  scale?: keyof typeof size.icon;
  /** For an icon that says something which no text beside it does. */
  label?: string;
}

export const Icon = memo(function Icon({ name, tone = 'text', scale = 'md', label }: Props) {
  const meaning = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <Ionicons name={name} size={size.icon[scale]} color={usePalette()[tone]} {...meaning} />;
});
