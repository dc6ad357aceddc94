export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  timeoutMs: number;
}

export interface DownloadResponse {
  status: number;
  /** Temporary file that holds the response body, whatever the status. */
  uri: string;
}

export interface Files {
  /**
   * Copies the photo at `uri` to persistent storage and resolves to its file name. Store the file
   * name, never the URI: iOS moves the app's container on every update.
   */
  persistPhoto: (uri: string) => Promise<string>;
  /** Returns the current URI of a persisted photo, for display and upload. */
  getPhotoUri: (fileName: string) => string;
  /** Deletes a persisted photo. A missing file is not an error. */
  deletePhoto: (fileName: string) => Promise<void>;
  /** Streams a GET response to a file. Rejects on a network error or timeout. */
  downloadFile: (request: DownloadRequest) => Promise<DownloadResponse>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Deletes a downloaded file or a picked document's copy. A missing file is not an error. */
  deleteTemporaryFile: (uri: string) => Promise<void>;
  /** Deletes every download and every photo that was not persisted. Each launch does so too. */
  clearTemporaryFiles: () => Promise<void>;
}
