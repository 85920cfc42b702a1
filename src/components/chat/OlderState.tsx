import { t } from 'i18next';
import { ActivityIndicator, View } from 'react-native';
import { corner, shadow, space, themed, usePalette } from '../../theme';
import { Button } from '../common';

/** Floats over the top of the list while older messages load, or after that has failed. */
export function OlderState({ busy, onRetry }: { busy: boolean; onRetry: () => void }) {
  const styles = useStyles();
  const { quiet } = usePalette();
  return (
    <View style={styles.pill}>
      {busy ? (
        <ActivityIndicator aria-label={t('common.loading')} color={quiet} style={styles.spinner} />
      ) : (
        <Button look="grey" height="small" icon="refresh" title={t('chat.loadOlder')} onPress={onRetry} />
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  pill: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    borderWidth: 1,
    borderRadius: corner.pill,
    borderColor: palette.quiet,
    backgroundColor: palette.card,
    boxShadow: shadow.card,
  },
  spinner: { margin: space.sm },
}));
