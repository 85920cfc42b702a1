import { View } from 'react-native';
import type { PinMapProps } from '../../device/device';
import { useDevice } from '../../hooks/contexts';
import { corner, themed } from '../../theme';

export function SpotMap(props: PinMapProps) {
  const { PinMap } = useDevice();
  return (
    <View style={useStyles().frame}>
      <PinMap {...props} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  frame: {
    width: '100%',
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: corner.card,
    borderColor: palette.line,
  },
}));
