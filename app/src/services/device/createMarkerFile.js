import { File, Paths } from "expo-file-system";

/**
 * A persistent boolean, stored as an empty file. An uninstall clears it; erasing
 * the key-value storage at sign-out does not.
 */
export function createMarkerFile(fileName) {
  const getFile = () => new File(Paths.document, fileName);
  return {
    isSet: () => getFile().exists,
    setMarker: () => getFile().create({ overwrite: true }),
  };
}
