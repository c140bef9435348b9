const DATABASE_NAME = "porchside-photos";
const STORE_NAME = "files";

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** The browser's photo file store. IndexedDB keeps its files across reloads. */
export async function openBrowserFileStore() {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, { keyPath: "name" });
  const database = await waitForRequest(openRequest);
  const openStore = () =>
    database.transaction(STORE_NAME, "readwrite").objectStore(STORE_NAME);

  // resolveUri is synchronous, so every file gets its object URL in advance.
  const entries = new Map();
  const addEntry = (file) =>
    entries.set(file.name, { file, objectUrl: URL.createObjectURL(file) });
  (await waitForRequest(openStore().getAll())).forEach(addEntry);

  const getFileNames = () => [...entries.keys()];

  // The object URL is not revoked: an image that is still loading would log an error.
  async function deleteFile(fileName) {
    entries.delete(fileName);
    await waitForRequest(openStore().delete(fileName));
  }

  const readBlob = async (uri) => (await fetch(uri)).blob();

  return {
    getTemporaryFileSize: async (uri) => (await readBlob(uri)).size,
    readTemporaryFile: async (uri) =>
      new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    async saveFile(temporaryUri, fileName) {
      const blob = await readBlob(temporaryUri);
      const file = new File([blob], fileName, { type: blob.type });
      await waitForRequest(openStore().put(file));
      addEntry(file);
    },
    getFileNames,
    hasFile: (fileName) => entries.has(fileName),
    resolveUri: (fileName) => entries.get(fileName)?.objectUrl,
    createUploadPart: (fileName) => entries.get(fileName).file,
    deleteFile,
    deleteAllFiles: () => Promise.all(getFileNames().map(deleteFile)),
  };
}
