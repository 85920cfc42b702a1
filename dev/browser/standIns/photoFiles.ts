import type { PhotoFiles } from '../../../src/device/device';

const kept = new Map<string, { blob: Blob; uri: string }>();
const folder = () => caches.open('outbox-photos');
const hold = (id: string, blob: Blob) => kept.set(id, { blob, uri: URL.createObjectURL(blob) });

export async function loadPhotoFiles() {
  const cache = await folder();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) hold(new URL(request.url).pathname.slice(1), await response.blob());
  }
}

export const photoFiles: PhotoFiles = {
  async keep(id, pickedUri) {
    const blob = await (await fetch(pickedUri)).blob();
    hold(id, blob);
    await (await folder()).put(`/${id}`, new Response(blob));
  },
  uriOf: (id) => kept.get(id)?.uri ?? '',
  formPart: async (id) => kept.get(id)?.blob ?? new Blob(),
  drop: (id) => void folder().then((cache) => cache.delete(`/${id}`)),
};
