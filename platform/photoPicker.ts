export interface PhotoPicker {
  /** Resolves to the URI of a temporary copy of a library photo, or null when the user cancels. */
  pickPhoto: () => Promise<string | null>;
}
