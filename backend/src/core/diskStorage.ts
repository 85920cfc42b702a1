import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PhotoStorage } from './parts';

export async function diskStorage(folder: string): Promise<PhotoStorage> {
  await mkdir(folder, { recursive: true });
  await access(folder, constants.W_OK);
  const fileOf = (id: string) => join(folder, `${id}.jpg`);

  return {
    async save(id, bytes) {
      // Renamed into place, so that another process never reads half a photo.
      const partial = join(folder, `${randomUUID()}.partial`);
      await writeFile(partial, bytes, { flush: true });
      await rename(partial, fileOf(id));
    },
    open: async (id) => (await open(fileOf(id))).createReadStream(),
    remove: (id) => rm(fileOf(id), { force: true }),
  };
}
