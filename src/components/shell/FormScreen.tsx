import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themed } from '../../theme';
import { Button, type ButtonProps, ErrorText, Scroll } from '../common';
import { Screen, type ScreenFrameProps } from './Screen';

interface Props extends ScreenFrameProps {
  submit: ButtonProps;
  /** Why the last try failed. */
  error?: string;
}

/** A screen of fields, with its button at thumb height and above the keyboard. */
export function FormScreen({ submit, error, children, ...screen }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen {...screen}>
      <Scroll>{children}</Scroll>
      <KeyboardStickyView offset={{ opened: bottom }} style={styles.foot}>
        <ErrorText text={error} />
        <Button height="large" {...submit} />
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = themed((palette) => ({
  foot: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: palette.ground },
}));
