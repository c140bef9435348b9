import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { photoFileStore } from "../../src/services/device/photoFileStore.js";
import { sharing } from "../../src/services/device/sharing.js";
import { deleteAppFiles, listFileUris } from "./support/files.js";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const EXPORT_DATA = { messages: [{ body: "Small win 💪" }] };

beforeEach(deleteAppFiles);

test("shares the data as a JSON file, also when the name repeats", async () => {
  await sharing.shareJsonFile("export.json", { messages: [] });
  let sharedText;
  shareAsync.mockImplementationOnce(async (uri) => {
    sharedText = await new File(uri).text();
  });

  await sharing.shareJsonFile("export.json", EXPORT_DATA);

  expect(JSON.parse(sharedText)).toEqual(EXPORT_DATA);
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:.*\/export\.json$/),
    { mimeType: "application/json" }
  );
});

test("deletes the file after sharing on iOS and by sign-out on Android", async () => {
  await sharing.shareJsonFile("export.json", EXPORT_DATA);
  expect(listFileUris(Paths.cache)).toHaveLength(Platform.OS === "ios" ? 0 : 1);

  await photoFileStore.deleteAllFiles();
  expect(listFileUris(Paths.cache)).toEqual([]);
});
