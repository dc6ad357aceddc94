import { Directory, File, Paths } from 'expo-file-system';

// Libraries write photos to directories of their own and never delete them, so the adapters move
// them here. On Android the share sheet can read no private directory other than the cache.
function getTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'temporary');
  directory.create({ idempotent: true });
  return directory;
}

export function getTemporaryFileUri(fileName: string): string {
  return new File(getTemporaryDirectory(), fileName).uri;
}

/** Resolves to the new URI of the file at `uri`. */
export async function moveToTemporaryDirectory(uri: string): Promise<string> {
  const source = new File(uri);
  const destinationUri = getTemporaryFileUri(source.name);
  await source.move(new File(destinationUri), { overwrite: true });
  return destinationUri;
}

export async function clearTemporaryFiles(): Promise<void> {
  getTemporaryDirectory().delete();
}
