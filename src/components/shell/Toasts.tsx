import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, size, themed, typeScale } from '../../theme';

/** Shows what `toast` was given, below the top bar's buttons. */
export function Toasts() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <FlashMessage
      position="top"
      floating
      statusBarHeight={top + size.control.medium}
      style={styles.toast}
      titleStyle={styles.text}
    />
  );
}

const useStyles = themed((palette) => ({
  toast: { borderRadius: corner.field, backgroundColor: palette.text },
  text: { ...typeScale.label, color: palette.ground },
}));
