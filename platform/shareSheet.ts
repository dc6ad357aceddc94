interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, also when the user dismisses it. */
  shareFile: (file: SharedFile) => Promise<void>;
}
