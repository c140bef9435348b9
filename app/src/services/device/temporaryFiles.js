import { Directory, Paths } from "expo-file-system";

export const EXPORT_DIRECTORY_NAME = "Exports";

// expo-image-picker and expo-image-manipulator write to the last two.
const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  "ImagePicker",
  "ImageManipulator",
];

/** Deletes a File or Directory; their own `delete` throws when it is absent. */
export function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/** Deletes data exports and the photo copies that an interrupted pick left. */
export async function deleteTemporaryFiles() {
  for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
    deleteIfExists(new Directory(Paths.cache, directoryName));
  }
}
