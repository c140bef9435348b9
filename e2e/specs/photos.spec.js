import {
  createOversizedPng,
  createTestPhoto,
} from "@porchside/dev/testing/index.js";
import sharp from "sharp";
import {
  fetchMessages,
  getConversationCard,
  getSendButton,
  openComposer,
  pickPhoto,
  waitForCachedRooms,
} from "../support/composer.js";
import { expect, goOffline, goOnline, test } from "../support/index.js";

const SIZE_MESSAGE =
  "That photo is too large. Choose a smaller one, up to 10 MB.";
const UNREADABLE_MESSAGE = "We couldn’t read that photo.";
const RETRY_LABEL = "Not sent – tap to retry";

const getStoredPhotos = (page) =>
  page.evaluate(() => globalThis.porchsideDev.getPhotoFileNames());

test("acceptance 10: refuses a 12 MB image with a size message", async ({
  createMember,
  openApp,
}) => {
  const page = await openApp({ member: await createMember() });
  await openComposer(page, "Main");
  await pickPhoto(page, Buffer.concat([await createTestPhoto()], 12_000_000));
  await expect(page.getByText(SIZE_MESSAGE)).toBeVisible();
  await expect(getSendButton(page)).toBeDisabled();
});

test("explains each unusable file, keeps the text, and removes a picked photo", async ({
  createMember,
  openApp,
}) => {
  const page = await openApp({ member: await createMember() });
  const input = await openComposer(page, "Main");
  await input.fill("My morning");
  const jpeg = await createTestPhoto();
  const cases = [
    [UNREADABLE_MESSAGE, Buffer.from("plain text")],
    [
      UNREADABLE_MESSAGE,
      await createOversizedPng(30_000),
      { name: "photo.png", mimeType: "image/png" },
    ],
    [UNREADABLE_MESSAGE, jpeg.subarray(0, jpeg.length / 2)],
    [
      "Only JPEG and PNG",
      await createTestPhoto({ format: "webp" }),
      { name: "photo.webp", mimeType: "image/webp" },
    ],
  ];
  for (const [expectedMessage, buffer, file] of cases) {
    await pickPhoto(page, buffer, file);
    await expect(page.getByText(expectedMessage)).toBeVisible();
    await page.getByRole("button", { name: "Dismiss" }).click();
  }
  expect(await getStoredPhotos(page)).toEqual([]);

  await pickPhoto(page, jpeg);
  await page.getByRole("button", { name: "Remove photo" }).click();
  await expect.poll(() => getStoredPhotos(page)).toEqual([]);
  await expect(input).toHaveValue("My morning");
});

test("delivers a rotated 4000x3000 photo upright at 1200x1600 after an offline restart", async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  // Orientation 6 turns the white left half into the top half.
  const jpeg = await sharp({
    create: { width: 2000, height: 3000, channels: 3, background: "white" },
  })
    .extend({ right: 2000, background: "black" })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "40/1 44/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const page = await openApp({ member });
  await openComposer(page, "Main");
  await goOffline(page);
  await pickPhoto(page, jpeg);
  await getSendButton(page).click();
  await waitForCachedRooms(page);
  await page.reload();
  await expect(getConversationCard(page, "Main")).toContainText("Unsent");

  await goOnline(page);
  await expect(getConversationCard(page, "Main")).toContainText("You: Photo");
  await expect
    .poll(() => fetchMessages(member, member.rooms.main))
    .toMatchObject([{ photo_width: 1200, photo_height: 1600 }]);
  const messages = await fetchMessages(member, member.rooms.main);
  const image = sharp(
    await member.requestOrThrow("GET", `/media/${messages[0].photo_path}`)
  );
  expect((await image.metadata()).exif).toBeUndefined();
  const quadrants = await image
    .resize(2, 2, { fit: "fill" })
    .grayscale()
    .raw()
    .toBuffer();
  expect([...quadrants].map((value) => value > 127)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test("retries a failed upload, and retries a failed send without a second upload", async ({
  server,
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const page = await openApp({ member });
  let uploadCount = 0;
  await page.route("**/media", (route) => {
    uploadCount += 1;
    return uploadCount === 1 ? route.abort() : route.continue();
  });
  await openComposer(page, "Main");
  await pickPhoto(page, await createTestPhoto());
  await getSendButton(page).click();

  // The upload now succeeds, and storing the message fails.
  await server.pool.query(
    "ALTER TABLE messages ADD CONSTRAINT reject_insert CHECK (false)"
  );
  const upload = page.waitForResponse("**/media");
  await page.getByText(RETRY_LABEL).click();
  const { photo_path } = await (await upload).json();
  await expect(page.getByText(RETRY_LABEL)).toBeVisible();

  await server.pool.query("ALTER TABLE messages DROP CONSTRAINT reject_insert");
  await page.getByText(RETRY_LABEL).click();
  await expect
    .poll(() => fetchMessages(member, member.rooms.main))
    .toMatchObject([{ photo_path }]);
  expect(uploadCount).toBe(2);
});
