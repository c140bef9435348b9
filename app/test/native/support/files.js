import { Directory, File, Paths } from "expo-file-system";

// These helpers act on the in-memory file system that expo-file-system ships
// for jest-expo.

/** Creates a file of `byteCount` bytes under the cache directory. */
export function createCacheFile(relativePath, byteCount = 1) {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true });
  file.write(new Uint8Array(byteCount));
  return file;
}

/** The URIs of all files under `directory`, recursively. */
export const listFileUris = (directory) =>
  directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? listFileUris(entry) : entry.uri
    );

/** Deletes what an uninstall deletes from the file system. */
export function deleteAppFiles() {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) {
    entry.delete();
  }
}
