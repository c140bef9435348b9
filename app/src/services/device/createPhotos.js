import { MAX_PHOTO_BYTES } from "@porchside/common";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { createId } from "../../utils/data/createId.js";
import { isTruncatedJpeg } from "../../utils/device/index.js";
import {
  calculateUploadSize,
  ENCODINGS_BY_MIME_TYPE,
  PhotoError,
  validatePickedPhoto,
} from "./photoRules.js";

const PICKER_OPTIONS = {
  mediaTypes: ["images"],
  // Below 1 the picker recompresses, and fileSize is no longer the original's.
  quality: 1,
  // iOS transcodes HEIC to JPEG in this mode only.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

async function renderResizedImage(uri) {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Decoding applies the EXIF orientation, so this is the upright size.
    const original = await context.renderAsync();
    const size = calculateUploadSize(original);
    if (size.width === original.width && size.height === original.height) {
      return original;
    }
    const resized = await context.resize(size).renderAsync();
    original.release();
    return resized;
  } finally {
    context.release();
  }
}

/**
 * Picks, resizes and stores photos until they are uploaded. A photo's `uri` is
 * relative to `fileStore`; `resolveUri` makes it displayable.
 */
export function createPhotos(fileStore) {
  async function saveImage(image, encodings) {
    for (const encoding of encodings) {
      const { uri, width, height } = await image.saveAsync(encoding);
      try {
        if ((await fileStore.getTemporaryFileSize(uri)) <= MAX_PHOTO_BYTES) {
          const fileName = `${createId()}.${encoding.format}`;
          await fileStore.saveFile(uri, fileName);
          return { uri: fileName, width, height };
        }
      } finally {
        await fileStore.deleteTemporaryFile(uri);
      }
    }
    throw new PhotoError(
      "photo_too_large",
      `no encoding is within ${MAX_PHOTO_BYTES} bytes`
    );
  }

  async function importAsset(asset) {
    let image;
    try {
      validatePickedPhoto(asset);
      // Decoders accept a truncated JPEG and fill the missing rows with one color.
      if (isTruncatedJpeg(await fileStore.readTemporaryFile(asset.uri))) {
        throw new PhotoError("unreadable_photo", "JPEG has no EOI marker");
      }
      image = await renderResizedImage(asset.uri);
      return await saveImage(image, ENCODINGS_BY_MIME_TYPE[asset.mimeType]);
    } finally {
      image?.release();
      // The picker's copy still has the original's location tags.
      await fileStore.deleteTemporaryFile(asset.uri);
    }
  }

  return {
    async pickPhoto() {
      try {
        const { canceled, assets } =
          await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
        return canceled ? null : await importAsset(assets[0]);
      } catch (error) {
        if (error instanceof PhotoError) throw error;
        throw new PhotoError("unreadable_photo", "photo import failed", {
          cause: error,
        });
      }
    },

    async createUploadPart(uri) {
      // A missing file would otherwise fail like a lost connection.
      if (!fileStore.hasFile(uri)) {
        throw new PhotoError("unreadable_photo", `photo ${uri} does not exist`);
      }
      return fileStore.createUploadPart(uri, `image/${uri.split(".").pop()}`);
    },

    resolveUri: fileStore.resolveUri,
    deletePhoto: fileStore.deleteFile,

    async deleteAllPhotos() {
      await Promise.all([
        fileStore.deleteAllFiles(),
        Image.clearMemoryCache(),
        Image.clearDiskCache(),
      ]);
    },
  };
}
