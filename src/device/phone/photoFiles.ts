import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../device';

// Only ids are stored, because an update moves the app's folder on iOS.
const folder = () => new Directory(Paths.document, 'outbox-photos');
const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

export const photoFiles: PhotoFiles = {
  async keep(id, pickedUri) {
    folder().create({ idempotent: true });
    await new File(pickedUri).copy(fileOf(id));
  },
  uriOf: (id) => fileOf(id).uri,
  formPart(id) {
    const { exists, uri, name } = fileOf(id);
    // Sending a missing file looks like a network fault, which the outbox would retry for ever.
    if (!exists) return Promise.reject(new Error(`The photo ${id} is no longer on this phone.`));
    // React Native's XMLHttpRequest takes this shape in place of a Blob, and reads the file itself.
    return Promise.resolve({ uri, name, type: 'image/jpeg' } as unknown as Blob);
  },
  drop(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
};
