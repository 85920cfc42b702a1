import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Segments } from '../common';

interface Props<Tab extends string> {
  titles: Record<Tab, string>;
  value: NoInfer<Tab>;
  onChange: (tab: NoInfer<Tab>) => void;
}

/** Switches between a screen's views. */
export function TopTabs<Tab extends string>({ titles, ...control }: Props<Tab>) {
  const segments = (Object.keys(titles) as Tab[]).map((value) => ({ value, title: titles[value] }));
  return (
    <View style={styles.tabs}>
      <Segments tabs label={t('common.views')} segments={segments} {...control} />
    </View>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
