import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface ListRowProps {
  title: string;
  note?: string | null;
  icon?: IconName;
  /** Stands where the icon would. */
  lead?: ReactNode;
  /** Shown at the end, as part of the row. */
  trail?: ReactNode;
  /** A control of its own, beside the row. */
  action?: ReactNode;
  tone?: Tone;
  /** Makes the row a choice. */
  choice?: { role: 'radio' | 'checkbox'; on: boolean };
  /** Shows that the row leads to another screen. */
  opens?: boolean;
  onPress?: () => void;
}

const MARKS = { radio: ['ellipse-outline', 'checkmark-circle'], checkbox: ['square-outline', 'checkbox'] } as const;

export function ListRow({ title, note, icon, lead, trail, action, tone, choice, opens, onPress }: ListRowProps) {
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone} scale="lg" /> : lead}
      <Stack fill gap="hair">
        <Txt kind="label" tone={tone} numberOfLines={2}>
          {title}
        </Txt>
        {!!note && (
          <Txt kind="note" tone="quiet" numberOfLines={lead ? 2 : undefined}>
            {note}
          </Txt>
        )}
      </Stack>
      {trail}
      {choice && (
        <Icon name={MARKS[choice.role][choice.on ? 1 : 0]} tone={choice.on ? 'accentText' : 'quiet'} scale="lg" />
      )}
      {opens && <Icon name="chevron-forward" tone="quiet" scale="sm" />}
    </>
  );
  return (
    <Stack row gap="sm">
      {onPress ? (
        <Tap role={choice?.role ?? 'button'} aria-checked={choice?.on} onPress={() => onPress()} style={styles.row}>
          {content}
        </Tap>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control.medium + space.xs,
    paddingVertical: space.sm,
  },
});
