import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { deleteIfExists, EXPORT_DIRECTORY_NAME } from "./temporaryFiles.js";

/** Hands files to the system share sheet. */
export const sharing = {
  async shareJsonFile(fileName, data) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    try {
      file.write(JSON.stringify(data, null, 2));
      await shareAsync(file.uri, { mimeType: "application/json" });
    } finally {
      // On Android the receiving app may read the file after shareAsync
      // resolves, so it stays until the next app start or sign-out.
      if (Platform.OS === "ios") deleteIfExists(file);
    }
  },
};
