import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { RoundButton, type RoundButtonProps, Stack, Tap, Txt } from '../common';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** Stands before the subtitle. */
  mark?: ReactNode;
  onPressTitle?: () => void;
  /** Null for a screen with nothing behind it. */
  onBack?: (() => void) | null;
  action?: RoundButtonProps | false;
}

export function TopBar({ title, subtitle, mark, onPressTitle, onBack, action }: TopBarProps) {
  const navigation = useNavigation();
  const titles = (
    <>
      <Txt kind="heading" role="heading" centred numberOfLines={1}>
        {title}
      </Txt>
      {!!subtitle && (
        <Stack row centred gap="xs">
          {mark}
          <Txt kind="caption" tone="quiet" numberOfLines={1}>
            {subtitle}
          </Txt>
        </Stack>
      )}
    </>
  );
  return (
    <Stack row gap="sm" style={styles.bar}>
      <View style={styles.side}>
        {onBack !== null && (
          <RoundButton icon="chevron-back" label={t('common.back')} onPress={onBack ?? (() => navigation.goBack())} />
        )}
      </View>
      <Stack fill>{onPressTitle ? <Tap onPress={onPressTitle}>{titles}</Tap> : titles}</Stack>
      <View style={styles.side}>{action && <RoundButton {...action} />}</View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.tabBar, paddingHorizontal: space.md, paddingVertical: space.sm },
  side: { width: size.touch },
});
