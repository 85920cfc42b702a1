import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Side by side, and centred on each other. */
  row?: boolean;
  /** Takes the room that is left. */
  fill?: boolean;
  wrap?: boolean;
  spread?: boolean;
  centred?: boolean;
}

export function Stack({ gap, row, fill, wrap, spread, centred, style, ...rest }: Props) {
  const shape = [
    row && styles.row,
    fill && styles.fill,
    wrap && styles.wrap,
    spread && styles.spread,
    centred && styles.centred,
  ];
  return <View {...rest} style={[shape, gap && gaps[gap], style]} />;
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
