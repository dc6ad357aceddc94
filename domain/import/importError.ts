export const MAX_IMPORT_MB = 50;
const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;

const BACKUP_HINT = 'In Beanconqueror, open Settings and choose Export to get Beanconqueror.zip.';

const FAILURE_TEXTS = {
  empty: 'That file is empty.',
  tooLarge: `That file holds more than ${MAX_IMPORT_MB} MB, which is too much to import.`,
  damaged: 'That file is damaged or incomplete. Export it again and choose the new file.',
  notUtf8: "That file's text encoding isn't UTF-8. Choose the file as it was exported.",
  spreadsheet: `That's a spreadsheet, not a backup. ${BACKUP_HINT}`,
  partialBackup: `That's only part of a backup. ${BACKUP_HINT}`,
  newerFormat: 'That export comes from a newer version of Peaberry. Update the app to import it.',
  noRecords: 'That file has no bags or brews.',
  unknownFormat: "That file isn't a Peaberry export or a Beanconqueror backup.",
};

/** The file as a whole cannot be imported. */
export class ImportError extends Error {
  readonly reason: keyof typeof FAILURE_TEXTS;
  readonly userText: string;

  constructor(reason: keyof typeof FAILURE_TEXTS, options?: ErrorOptions) {
    super(`import failed with reason ${reason}`, options);
    this.name = 'ImportError';
    this.reason = reason;
    this.userText = FAILURE_TEXTS[reason];
  }
}

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new ImportError('tooLarge');
  }
}
