import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { useAccount } from '../../hooks/contexts';

/** A photo or a GIF from our server, fetched as the signed-in user. */
export function ServerImage({ path, ...image }: ImageProps & { path: string }) {
  const { mediaSource } = useAccount();
  const source = useMemo(() => mediaSource(path), [mediaSource, path]);
  return <Image source={source} cachePolicy="memory-disk" recyclingKey={path} accessibilityLabel="" {...image} />;
}
