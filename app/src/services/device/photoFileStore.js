import { Directory, File, Paths } from "expo-file-system";

import { deleteIfExists, deleteTemporaryFiles } from "./temporaryFiles.js";

// The system may purge the cache directory, but never the document directory.
const getPhotoDirectory = () => new Directory(Paths.document, "UnsentPhotos");
const getPhotoFile = (fileName) => new File(getPhotoDirectory(), fileName);

/**
 * Files of unsent photos. They are addressed by file name, because the absolute
 * path of an iOS app's container changes with an update.
 */
export const photoFileStore = {
  getTemporaryFileSize: async (uri) => new File(uri).size,
  readTemporaryFile: (uri) => new File(uri).bytes(),
  deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),

  async saveFile(temporaryUri, fileName) {
    getPhotoDirectory().create({ idempotent: true });
    await new File(temporaryUri).copy(getPhotoFile(fileName));
  },

  hasFile: (fileName) => getPhotoFile(fileName).exists,
  resolveUri: (fileName) => getPhotoFile(fileName).uri,

  // axios sends through React Native's XMLHttpRequest, which reads a part from
  // its own `uri` property. It cannot send a Blob or an expo-file-system File.
  createUploadPart: (fileName, mimeType) => ({
    uri: getPhotoFile(fileName).uri,
    name: fileName,
    type: mimeType,
  }),

  deleteFile: async (fileName) => deleteIfExists(getPhotoFile(fileName)),

  async deleteAllFiles() {
    deleteIfExists(getPhotoDirectory());
    await deleteTemporaryFiles();
  },
};
