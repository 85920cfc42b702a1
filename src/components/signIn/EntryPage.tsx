import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { corner, space, themed } from '../../theme';
import { Scroll, Stack, Txt } from '../common';

/** The frame of the sign-in steps: the wordmark above, and the form at thumb height. */
export function EntryPage({ lead, children }: { lead: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <Scroll>
        <Stack gap="lg" style={styles.brand}>
          <Txt kind="wordmark" role="heading" allowFontScaling={false}>
            {t('common.appName')}
          </Txt>
          <View style={styles.rule} />
          <Txt kind="input" tone="quiet">
            {lead}
          </Txt>
        </Stack>
        <Stack gap="md">{children}</Stack>
      </Scroll>
    </SafeAreaView>
  );
}

const useStyles = themed((palette) => ({
  page: { flex: 1, paddingHorizontal: space.sm, backgroundColor: palette.ground },
  brand: { flexGrow: 1, justifyContent: 'center', paddingTop: space.xxl },
  rule: { width: space.huge, height: space.xs, borderRadius: corner.pill, backgroundColor: palette.accent },
}));
