import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { corner, faceColours, size, usePalette } from '../../theme';
import { pickFor } from '../../utils/seedOf';
import { Icon, Txt } from '../common';

export interface FaceProps {
  /** Gives the colour. Null draws nobody in particular. */
  id: string | null;
  name: string;
  photo?: ImageSource | null;
  scale?: keyof typeof size.face;
}

const INITIAL_KINDS = { sm: 'tag', md: 'tag', lg: 'heading', xl: 'hero' } as const;

/** A photo in a circle, or an initial. The name always stands near it, so screen readers skip it. */
export function Face({ id, name, photo, scale = 'md' }: FaceProps) {
  const { field } = usePalette();
  const edge = size.face[scale];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: edge, height: edge, backgroundColor: id ? pickFor(id, faceColours) : field }]}
    >
      {id ? (
        <Txt kind={INITIAL_KINDS[scale]} tone="ink" allowFontScaling={false}>
          {[...name][0]?.toUpperCase()}
        </Txt>
      ) : (
        <Icon name="person" tone="quiet" scale="sm" />
      )}
      {photo && (
        <Image
          source={photo}
          cachePolicy="memory-disk"
          recyclingKey={photo.uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill, overflow: 'hidden' },
});
