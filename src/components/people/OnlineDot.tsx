import { View } from 'react-native';
import { corner, space, themed } from '../../theme';

export const OnlineDot = () => <View style={useStyles().dot} />;

const useStyles = themed((palette) => ({
  dot: { width: space.sm, height: space.sm, borderRadius: corner.pill, backgroundColor: palette.good },
}));
