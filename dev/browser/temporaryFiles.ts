/** The preview's cache directory: file contents by path, in memory. */
export const temporaryFiles = new Map<string, Uint8Array<ArrayBuffer>>();

export function getTemporaryFile(path: string): Uint8Array<ArrayBuffer> {
  const bytes = temporaryFiles.get(path);
  if (!bytes) throw new Error(`No temporary file has the path ${path}.`);
  return bytes;
}
