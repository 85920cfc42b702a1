import { api, MINUTE_MS } from '@chatpace/contract';
import type { AccountParts } from '../accountParts';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export async function uploadPhoto({ call, photoFiles, liveness }: AccountParts, id: string) {
  const data = new FormData();
  data.append('photo', await photoFiles.formPart(id));
  try {
    await call(
      api.uploadPhoto,
      { params: { id } },
      {
        data,
        // Android refuses a form under axios' default type. The boundary is added on every platform.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => liveness.setUpload(id, progress),
      },
    );
  } finally {
    liveness.setUpload(id, undefined);
  }
}
