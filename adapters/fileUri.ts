// The camera and react-native-blob-util use plain paths; the other libraries use file URIs.
const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}
