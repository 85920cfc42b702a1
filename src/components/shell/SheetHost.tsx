import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { corner, motion, size, space, themed } from '../../theme';
import { closeSheet, type OpenSheet, RoundButton, sheetStore, Stack, Txt } from '../common';

const TALL = ['100%'];
const SLIDE = { duration: motion.usual };

const forget = () => sheetStore.setState({ sheet: null, closing: false });

const Shade = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    onPress={closeSheet}
    accessibilityLabel={t('common.dismiss')}
  />
);
const Paper = ({ style }: BottomSheetBackgroundProps) => <View style={[style, useStyles().paper]} />;

function Sheet({ sheet: { key, title, content, tall }, closing }: { sheet: OpenSheet; closing: boolean }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => (tall ? state.height : 0));
  const sheet = useRef<BottomSheet>(null);

  // The second half of a double tap must neither dismiss the sheet nor answer it.
  const [opening, setOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setOpening(false), motion.slow);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!closing) return;
    if (tall) Keyboard.dismiss();
    sheet.current?.close();
    // A sheet that is closed while it is still opening never reports it.
    const timer = setTimeout(forget, motion.slow);
    return () => clearTimeout(timer);
  }, [closing, tall]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-hidden={closing}
      aria-label={title}
      onAccessibilityEscape={closeSheet}
      style={[StyleSheet.absoluteFill, closing && styles.leaving]}
    >
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableDynamicSizing={!tall}
        snapPoints={tall ? TALL : undefined}
        topInset={top + size.tabBar}
        animationConfigs={SLIDE}
        handleComponent={null}
        backdropComponent={Shade}
        backgroundComponent={Paper}
        onClose={() => sheetStore.getState().sheet?.key === key && forget()}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Stack gap="sm" style={[styles.content, { paddingBottom: Math.max(bottom, keyboard) + space.xl }]}>
            <View style={styles.grip} />
            <Stack row spread gap="sm">
              <Txt kind="title" role="heading" numberOfLines={3}>
                {title}
              </Txt>
              <RoundButton icon="close" label={t('common.close')} onPress={closeSheet} />
            </Stack>
            {content}
          </Stack>
        </BottomSheetScrollView>
      </BottomSheet>
      {opening && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** Shows what `showSheet` was given, above every screen. */
export function SheetHost() {
  const { sheet, closing } = useStore(sheetStore);
  useEffect(() => forget, []);
  return sheet && <Sheet key={sheet.key} sheet={sheet} closing={closing} />;
}

const useStyles = themed((palette) => ({
  leaving: { pointerEvents: 'none' },
  paper: { borderTopLeftRadius: corner.sheet, borderTopRightRadius: corner.sheet, backgroundColor: palette.card },
  content: { paddingHorizontal: space.xl, paddingTop: space.sm },
  grip: {
    alignSelf: 'center',
    width: space.huge,
    height: space.xs,
    borderRadius: corner.pill,
    backgroundColor: palette.line,
  },
}));
