import { IMAGE_FIELD_NAME, UploadError, type Uploader } from '../../platform/uploader';
import { readBlob } from './files';

export const uploader: Uploader = {
  uploadImage: async ({ url, headers, imageUri, fields = {}, timeoutMs, signal }) => {
    const timeout = AbortSignal.timeout(timeoutMs);
    try {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append(IMAGE_FIELD_NAME, await readBlob(imageUri), 'photo.jpg');
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body,
        signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
      });
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      };
    } catch (cause) {
      if (signal?.aborted) {
        throw new UploadError('cancelled', { cause });
      }
      throw new UploadError(timeout.aborted ? 'timeout' : 'network', { cause });
    }
  },
};
