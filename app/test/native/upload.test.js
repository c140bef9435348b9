import { createApi } from "../../src/services/api/index.js";
import { createPhotos } from "../../src/services/device/createPhotos.js";
import { photoFileStore } from "../../src/services/device/photoFileStore.js";
import { createCacheFile } from "./support/files.js";
import { mockNetworking } from "./support/mockNetworking.js";

test("hands the native networking module a multipart part with a file URI", async () => {
  const expectedBody = { photo_path: "p", photo_width: 8, photo_height: 6 };
  const requests = mockNetworking({
    "POST /media": () => ({ body: expectedBody }),
  });
  const api = createApi({ baseUrl: "https://api.test", getToken: () => "t" });
  const photos = createPhotos(photoFileStore);
  await photoFileStore.saveFile(createCacheFile("encoded").uri, "a.jpeg");

  const body = await api.media.uploadPhoto(
    await photos.createUploadPart("a.jpeg"),
    { onProgress: jest.fn() }
  );

  expect(body).toEqual(expectedBody);
  const [{ headers, data }] = requests;
  expect(data.formData).toMatchObject([
    {
      fieldName: "photo",
      name: "a.jpeg",
      type: "image/jpeg",
      uri: expect.stringMatching(/^file:.*\/UnsentPhotos\/a\.jpeg$/),
    },
  ]);
  expect(headers.authorization).toBe("Bearer t");
  // The native module sets the multipart content type with its boundary.
  expect(headers).not.toHaveProperty("content-type");
});
