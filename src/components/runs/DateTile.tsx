import { View } from 'react-native';
import { corner, size, space, themed } from '../../theme';
import { printDay } from '../../utils/days';
import { Txt } from '../common';

export function DateTile({ day }: { day: string }) {
  return (
    <View style={useStyles().tile}>
      <Txt kind="caption" tone="quiet">
        {printDay(day, 'EEE').toUpperCase()}
      </Txt>
      <Txt kind="figure">{printDay(day, 'd')}</Txt>
    </View>
  );
}

const useStyles = themed((palette) => ({
  tile: {
    minWidth: size.control.medium,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: corner.field,
    backgroundColor: palette.field,
  },
}));
