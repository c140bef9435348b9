import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { createPhotos } from "../../src/services/device/createPhotos.js";
import { photoFileStore } from "../../src/services/device/photoFileStore.js";
import {
  createCacheFile,
  deleteAppFiles,
  listFileUris,
} from "./support/files.js";

jest.mock("expo-image", () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));

const photos = createPhotos(photoFileStore);

/**
 * Prepares the next pick. `uprightSize` is the decoded size, and each save
 * writes the next of `encodedByteCounts`. Returns the encodings that were saved.
 */
function mockPick({
  asset,
  uprightSize = { width: 800, height: 600 },
  encodedByteCounts = [300_000],
} = {}) {
  const { uri } = createCacheFile("ImagePicker/original");
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [
      { uri, mimeType: "image/jpeg", fileSize: 1000, ...uprightSize, ...asset },
    ],
  });

  const encodings = [];
  const createImage = (size) => ({
    ...size,
    release: jest.fn(),
    async saveAsync(encoding) {
      const index = encodings.push(encoding) - 1;
      const file = createCacheFile(
        `ImageManipulator/${index}`,
        encodedByteCounts[index]
      );
      return { uri: file.uri, ...size };
    },
  });
  const createContext = (size) => ({
    release: jest.fn(),
    resize: createContext,
    renderAsync: async () => createImage(size),
  });
  ImageManipulator.manipulate.mockReturnValue(createContext(uprightSize));
  return encodings;
}

function expectNoFiles() {
  expect([Paths.cache, Paths.document].flatMap(listFileUris)).toEqual([]);
}

beforeEach(deleteAppFiles);

test("requests an uncompressed, compatible image and returns null on cancel", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhoto()).toBeNull();
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ["images"],
    quality: 1,
    preferredAssetRepresentationMode: "compatible",
  });
});

test.each([
  [4000, 3000, 1600, 1200],
  [1600, 900, 1600, 900],
  [320, 240, 320, 240],
  [2, 9000, 1, 1600],
])(
  "stores a %ix%i photo as %ix%i",
  async (width, height, expectedWidth, expectedHeight) => {
    mockPick({ uprightSize: { width, height } });

    expect(await photos.pickPhoto()).toMatchObject({
      width: expectedWidth,
      height: expectedHeight,
    });
  }
);

test("resizes by the upright size when the picker reports the sensor's", async () => {
  mockPick({
    asset: { width: 4000, height: 3000 },
    uprightSize: { width: 3000, height: 4000 },
  });

  expect(await photos.pickPhoto()).toMatchObject({ width: 1200, height: 1600 });
});

test("accepts 10,000,000 bytes and compresses until 2,000,000 bytes remain", async () => {
  const encodings = mockPick({
    asset: { mimeType: "image/png", fileSize: 10_000_000 },
    encodedByteCounts: [5_000_000, 2_000_001, 2_000_000],
  });

  const part = await photos.createUploadPart((await photos.pickPhoto()).uri);

  expect(encodings).toEqual([
    { format: "png" },
    { format: "jpeg", compress: 0.8 },
    { format: "jpeg", compress: 0.6 },
  ]);
  expect(part.type).toBe("image/jpeg");
  expect(new File(part.uri).size).toBe(2_000_000);
});

test("keeps one file, under a URI that is independent of the container path", async () => {
  mockPick({ asset: { mimeType: "image/png" } });

  const { uri } = await photos.pickPhoto();

  expect(uri).toMatch(/^[\da-f-]+\.png$/);
  expect(listFileUris(Paths.document)).toEqual([photos.resolveUri(uri)]);
  expect(listFileUris(Paths.cache)).toEqual([]);
});

test.each([
  ["photo_too_large", { asset: { fileSize: 10_000_001 } }],
  ["photo_too_large", { asset: { width: 30_000, height: 30_000 } }],
  ["photo_too_large", { encodedByteCounts: Array(3).fill(2_000_001) }],
  ["unsupported_photo_type", { asset: { mimeType: "image/gif" } }],
])("rejects with %s and leaves no file for %j", async (code, pickOptions) => {
  mockPick(pickOptions);

  await expect(photos.pickPhoto()).rejects.toMatchObject({ code });
  expectNoFiles();
});

test("rejects with unreadable_photo and leaves no file when decoding fails", async () => {
  mockPick();
  ImageManipulator.manipulate.mockReturnValue({
    release: jest.fn(),
    renderAsync: () => Promise.reject(new Error("Loading bitmap failed")),
  });

  await expect(photos.pickPhoto()).rejects.toMatchObject({
    code: "unreadable_photo",
  });
  expectNoFiles();
});

describe("JPEG completeness", () => {
  // SOI, an APP1 segment whose thumbnail ends with EOI, SOS and scan data.
  const TRUNCATED_HEX = "ffd8" + "ffe10004ffd9" + "ffda0002" + "12ff00d9";

  function pickBytes(hex) {
    mockPick();
    new File(Paths.cache, "ImagePicker/original").write(
      Uint8Array.from(Buffer.from(hex, "hex"))
    );
    return photos.pickPhoto();
  }

  test.each([TRUNCATED_HEX, "ffd8ffe100"])("rejects %s", async (hex) => {
    await expect(pickBytes(hex)).rejects.toMatchObject({
      code: "unreadable_photo",
    });
  });

  test("accepts a motion photo, which has data after EOI", async () => {
    expect(await pickBytes(`${TRUNCATED_HEX}ffd900d918`)).toMatchObject({
      width: 800,
    });
  });
});

test("deletePhoto is idempotent, and a deleted photo has no upload part", async () => {
  mockPick();
  const { uri } = await photos.pickPhoto();

  await photos.deletePhoto(uri);
  await photos.deletePhoto(uri);

  expectNoFiles();
  await expect(photos.createUploadPart(uri)).rejects.toMatchObject({
    code: "unreadable_photo",
  });
});

test("deleteAllPhotos erases stored photos, temporary files and image caches", async () => {
  mockPick();
  await photos.pickPhoto();
  createCacheFile("ImagePicker/interrupted.jpg");

  await photos.deleteAllPhotos();

  expectNoFiles();
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});
