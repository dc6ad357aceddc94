export const IMAGE_FIELD_NAME = 'image';

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** JPEG that is sent as the multipart field IMAGE_FIELD_NAME. */
  imageUri: string;
  /** Additional multipart text fields. */
  fields?: Record<string, string>;
  /** Limit on the whole request, response included. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface UploadResponse {
  status: number;
  /** Header names are lowercase. */
  headers: Record<string, string>;
  body: string;
}

export type UploadFailureReason = 'timeout' | 'cancelled' | 'network';

export class UploadError extends Error {
  readonly reason: UploadFailureReason;

  constructor(reason: UploadFailureReason, options?: ErrorOptions) {
    super(`upload failed with reason ${reason}`, options);
    this.name = 'UploadError';
    this.reason = reason;
  }
}

export interface Uploader {
  /** Sends a multipart POST. Resolves for every HTTP status; otherwise rejects with UploadError. */
  uploadImage: (request: UploadRequest) => Promise<UploadResponse>;
}
