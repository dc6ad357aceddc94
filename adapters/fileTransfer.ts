import BlobUtil from 'react-native-blob-util';
import type { DownloadRequest, DownloadResponse } from '../platform/files';
import {
  IMAGE_FIELD_NAME,
  UploadError,
  type UploadFailureReason,
  type UploadRequest,
  type UploadResponse,
} from '../platform/uploader';
import { toFilePath } from './fileUri';
import { getTemporaryFileUri } from './temporaryFiles';

function buildFormParts({ imageUri, fields = {} }: UploadRequest): Record<string, string>[] {
  const imagePart = {
    name: IMAGE_FIELD_NAME,
    filename: 'photo.jpg',
    type: 'image/jpeg',
    data: BlobUtil.wrap(toFilePath(imageUri)),
  };
  return [...Object.entries(fields).map(([name, data]) => ({ name, data })), imagePart];
}

function lowercaseHeaderNames(headers: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
}

export async function uploadImage(request: UploadRequest): Promise<UploadResponse> {
  const { url, timeoutMs, signal } = request;
  if (signal?.aborted) {
    throw new UploadError('cancelled');
  }
  const requestHeaders = { ...request.headers, 'Content-Type': 'multipart/form-data' };
  const task = BlobUtil.fetch('POST', url, requestHeaders, buildFormParts(request));

  let failureReason: UploadFailureReason = 'network';
  function cancelTask(reason: UploadFailureReason): void {
    failureReason = reason;
    task.cancel();
  }
  const handleAbort = (): void => cancelTask('cancelled');
  signal?.addEventListener('abort', handleAbort);
  // The library's own `timeout` option limits idle time, not the whole request.
  const timer = setTimeout(() => cancelTask('timeout'), timeoutMs);

  try {
    const response = await task;
    // iOS omits the headers when the response overtakes the event that carries them.
    const { status, headers = {} } = response.info();
    return { status, headers: lowercaseHeaderNames(headers), body: await response.text() };
  } catch (cause) {
    throw new UploadError(failureReason, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', handleAbort);
  }
}

export async function downloadFile(request: DownloadRequest): Promise<DownloadResponse> {
  const { url, headers, fileName, timeoutMs } = request;
  const uri = getTemporaryFileUri(fileName);
  const path = toFilePath(uri);
  const response = await BlobUtil.config({ path, timeout: timeoutMs }).fetch('GET', url, headers);
  return { status: response.info().status, uri };
}
