import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { parseJson } from '../../domain/values/json';
import { UploadError, type UploadRequest } from '../../platform/uploader';
import { createRequestContext } from './apiContext';
import { createApiError, type ApiError } from './apiError';
import { baseApi } from './baseApi';
import type { Photo, ScanResult } from './generated';

const SCAN_TIMEOUT_MS = 15_000;
const PHOTO_UPLOAD_TIMEOUT_MS = 60_000;

interface Upload extends Pick<UploadRequest, 'imageUri' | 'fields' | 'timeoutMs'> {
  path: string;
}

interface ScanRequest {
  imageUri: string;
  barcode?: string | null;
}

async function uploadImage<Result>(
  { path, ...upload }: Upload,
  api: BaseQueryApi,
): Promise<{ data: Result } | { error: ApiError }> {
  const { platform, headers, handleErrorResponse, handleNetworkError } = createRequestContext(api);
  try {
    const url = `${platform.config.apiUrl}${path}`;
    const request = { ...upload, url, headers, signal: api.signal };
    const response = await platform.uploader.uploadImage(request);
    if (response.status === 200) {
      return { data: JSON.parse(response.body) };
    }
    return handleErrorResponse({
      status: response.status,
      body: parseJson(response.body),
      retryAfterHeader: response.headers['retry-after'],
    });
  } catch (error) {
    if (!(error instanceof UploadError)) {
      throw error;
    }
    return error.reason === 'network'
      ? handleNetworkError()
      : { error: createApiError(error.reason, error.message) };
  }
}

/** Multipart operations. They use the platform's uploader, which streams the file from disk. */
export const uploadApi = baseApi.injectEndpoints({
  endpoints: build => ({
    uploadPhoto: build.mutation<Photo, string>({
      queryFn: (imageUri, api) =>
        uploadImage<Photo>({ path: '/media', imageUri, timeoutMs: PHOTO_UPLOAD_TIMEOUT_MS }, api),
    }),
    scanPhoto: build.mutation<ScanResult, ScanRequest>({
      queryFn: ({ imageUri, barcode }, api) => {
        const { locale } = createRequestContext(api).platform.config;
        const fields = { locale, ...(barcode ? { barcode } : {}) };
        const upload = { path: '/scans', imageUri, fields, timeoutMs: SCAN_TIMEOUT_MS };
        return uploadImage<ScanResult>(upload, api);
      },
    }),
  }),
});
