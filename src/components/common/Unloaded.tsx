import { t } from 'i18next';
import { View } from 'react-native';
import { useAccount } from '../../hooks/contexts';
import { explain, isPassing } from '../../services/failure';
import { corner, space, themed } from '../../theme';
import { Blank } from './Blank';
import { Button } from './Button';

/** The blocks' heights, and their shares of the width. */
const SHAPES = {
  cards: { heights: [260, 160, 160], widths: [] },
  rows: { heights: [64, 64, 64], widths: [] },
  chat: { heights: [44, 44, 120, 44], widths: [55, 75, 85, 45] },
};

interface Props {
  shape: keyof typeof SHAPES;
  failure: unknown;
}

/** Stands for what has not been fetched: its shape while it loads, and the reason once that has failed. */
export function Unloaded({ shape, failure }: Props) {
  const styles = useStyles();
  const { tryAgain } = useAccount();
  const { heights, widths } = SHAPES[shape];

  if (isPassing(failure)) {
    return (
      <Blank icon="cloud-offline-outline" text={t('common.loadFailed')} note={explain(failure)}>
        <Button title={t('common.retry')} onPress={tryAgain} />
      </Blank>
    );
  }
  if (failure) return <Blank icon="eye-off-outline" text={explain(failure)} />;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.room}>
      {heights.map((height, at) => (
        <View key={at} style={[styles.block, { height, width: `${widths[at] ?? 100}%` }]} />
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  room: { flexGrow: 1, flexShrink: 1, gap: space.md, padding: space.lg, overflow: 'hidden' },
  block: { borderRadius: corner.card, backgroundColor: palette.field },
}));
