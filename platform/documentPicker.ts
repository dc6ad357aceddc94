export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /** Temporary local copy, readable with `Files.readBytes`. */
  uri: string;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}
