import { LIMITS } from '@chatpace/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { t } from 'i18next';
import { useAccount } from './contexts';

const JPEG_QUALITY = 0.8;

/** A JPEG no longer than `edge` on either side. At 1600 px that is far below the 10 MB limit. */
async function shrink(uri: string, edge: number) {
  const editor = ImageManipulator.manipulate(uri);
  const upright = await editor.renderAsync();
  const { width, height } = upright;
  if (Math.max(width, height) > edge) editor.resize(width >= height ? { width: edge } : { height: edge });
  const fitted = await editor.renderAsync();
  const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo takes 50 to 200 MB, so several can't wait for the garbage collector.
  for (const held of [editor, upright, fitted]) held.release();
  return saved;
}

/** Lets the user pick photos, and puts them where the outbox finds them. */
export function usePhotoPicker() {
  const { photoFiles, newId, warn } = useAccount();

  return async (most: number, edge: number = LIMITS.photoEdge) => {
    const photos: { id: string; width: number; height: number }[] = [];
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
      });
      for (const asset of assets ?? []) {
        const { uri, width, height } = await shrink(asset.uri, edge);
        const id = newId();
        await photoFiles.keep(id, uri);
        photos.push({ id, width, height });
      }
    } catch {
      warn(t('chat.photoUnreadable'));
    }
    return photos;
  };
}
