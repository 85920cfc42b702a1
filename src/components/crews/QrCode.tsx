import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { usePalette } from '../../theme';

const EDGE = 240;
const QUIET_ZONE = 4;

export function QrCode({ text, label }: { text: string; label: string }) {
  const { white, black } = usePalette();
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={EDGE} height={EDGE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill={white} />
        <Path d={squares} fill={black} />
      </Svg>
    </View>
  );
}
