import { View } from 'react-native';
import { corner, space, themed } from '../../theme';
import { Fact, type IconName } from '../common';

/** Stands where a message's content can't be shown. */
export function Placeholder(fact: { icon: IconName; text: string }) {
  return (
    <View style={useStyles().outline}>
      <Fact {...fact} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  outline: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: corner.card,
    borderColor: palette.line,
  },
}));
