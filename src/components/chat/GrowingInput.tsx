import { StyleSheet, View } from 'react-native';
import { corner, size, space, typeScale } from '../../theme';
import { Input, type InputProps, Txt } from '../common';

const MOST_LINES = 5;
const { lineHeight } = typeScale.body;
const PADDING = (size.touch - lineHeight) / 2 - 1;

/** A field as tall as its text, up to five lines. An unseen copy of the text gives the height, alike on every platform. */
export function GrowingInput(input: InputProps) {
  return (
    <View style={styles.room}>
      <Txt aria-hidden maxFontSizeMultiplier={2} numberOfLines={MOST_LINES} style={[styles.text, styles.copy]}>
        {input.value}{' '}
      </Txt>
      <Input {...input} multiline maxFontSizeMultiplier={2} style={[StyleSheet.absoluteFill, styles.text]} />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, marginHorizontal: space.xs },
  text: {
    ...typeScale.body,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingTop: PADDING,
    paddingBottom: PADDING,
    borderWidth: 1,
    borderRadius: corner.sheet,
  },
  copy: { opacity: 0 },
});
