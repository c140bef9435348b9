import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { describe, it } from "node:test";

import sharp from "sharp";

import {
  assertError,
  assertFields,
  countOutcomes,
  createMembers,
  createTestMember,
  createOversizedPng,
  createTestPhoto,
  holdLocks,
  startSuiteServer,
} from "./support/index.js";

function createBlankImage(width, height, channels = 3) {
  return sharp({
    create: {
      width,
      height,
      channels,
      background: { r: 0, g: 0, b: 0, alpha: 0 },
    },
  });
}

async function createTruncatedPhoto(format) {
  const bytes = await createTestPhoto({ format });
  return bytes.subarray(0, bytes.length / 2);
}

const UNSUPPORTED_FILES = {
  "a text file": () => Buffer.from("Not a photo"),
  "an empty file": () => Buffer.alloc(0),
  "an SVG": () =>
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
    ),
  "a WebP": () => createTestPhoto({ format: "webp" }),
  "a truncated JPEG": () => createTruncatedPhoto("jpeg"),
  "a truncated PNG": () => createTruncatedPhoto("png"),
};

async function uploadAndDownload(member, bytes, size = "full") {
  const { body: upload } = await member.uploadPhoto(bytes);
  const { body, headers } = await member.request(
    "GET",
    `/media/${upload.photo_path}?size=${size}`
  );
  return {
    upload,
    headers,
    bytes: body,
    metadata: await sharp(body).metadata(),
  };
}

describe("photos", async () => {
  const server = await startSuiteServer();

  it("turns a 4000×3000 JPEG with orientation 6 and GPS tags into an upright 1200×1600 without metadata", async () => {
    const original = await createBlankImage(2000, 3000)
      .extend({ left: 2000, background: "white" })
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: {
          GPSLatitudeRef: "N",
          GPSLatitude: "40/1 44/1 54/1",
          GPSMapDatum: "WGS-84",
        },
      })
      .jpeg()
      .toBuffer();
    assert.ok(original.includes("WGS-84"));
    const { upload, headers, bytes, metadata } = await uploadAndDownload(
      await createTestMember(server),
      original
    );

    assertFields(upload, { photo_width: 1200, photo_height: 1600 });
    assertFields(metadata, {
      width: 1200,
      height: 1600,
      orientation: undefined,
      exif: undefined,
      xmp: undefined,
      icc: undefined,
    });
    const pixels = await sharp(bytes).greyscale().raw().toBuffer();
    assert.deepEqual(
      [pixels[1199], pixels.at(-1200)],
      [255, 0],
      "the white left half must become the top half"
    );
    assertFields(Object.fromEntries(headers), {
      "content-type": "image/jpeg",
      "cache-control": "private, no-store",
    });
  });

  it("reads a PNG declared as JPEG, keeps its size and fills transparency with white", async () => {
    const original = await createBlankImage(30, 20, 4).png().toBuffer();
    const { bytes, metadata } = await uploadAndDownload(
      await createTestMember(server),
      original
    );
    assertFields(metadata, { format: "jpeg", width: 30, height: 20 });
    assert.equal((await sharp(bytes).raw().toBuffer())[0], 255);
  });

  it("serves a 640 px rendition, also of a one-pixel strip", async () => {
    const member = await createTestMember(server);
    for (const [width, height, expectedHeight] of [
      [1280, 960, 480],
      [20_000, 1, 1],
    ]) {
      const original = await createBlankImage(width, height).jpeg().toBuffer();
      assertFields(
        (await uploadAndDownload(member, original, "small")).metadata,
        { width: 640, height: expectedHeight }
      );
    }
  });

  it("keeps a photo of noise within 2,000,000 bytes", async () => {
    // This 1.2 MB PNG exceeds the limit as a JPEG of the default quality.
    const raw = { width: 1600, height: 1600, channels: 3 };
    const noise = createHash("shake256", { outputLength: 1600 * 1600 * 3 })
      .digest()
      .map((byte) => (byte < 128 ? 0 : 255));
    const original = await sharp(noise, { raw }).png().toBuffer();
    const { bytes } = await uploadAndDownload(
      await createTestMember(server),
      original
    );
    assert.ok(bytes.length <= 2_000_000, `received ${bytes.length} bytes`);
  });

  for (const [description, createFile] of Object.entries(UNSUPPORTED_FILES)) {
    it(`refuses ${description} named photo.jpg`, async () => {
      const member = await createTestMember(server);
      assertError(
        await member.uploadPhoto(await createFile()),
        "unsupported_media_type",
        { message: "That photo can’t be read. Choose a JPEG or PNG." }
      );
    });
  }

  it("accepts 25 megapixels and refuses more, also when only declared", async () => {
    const member = await createTestMember(server);
    assert.equal(
      (
        await member.uploadPhoto(
          await createBlankImage(5000, 5000).jpeg().toBuffer()
        )
      ).status,
      200
    );
    for (const dimension of [5001, 30_000]) {
      assertError(
        await member.uploadPhoto(await createOversizedPng(dimension)),
        "payload_too_large",
        { message: "That photo is too large. The limit is 25 megapixels." }
      );
    }
  });

  it("accepts 2,000,000 bytes and refuses 2,000,001", async () => {
    const member = await createTestMember(server);
    const photo = await createTestPhoto();
    assert.equal(
      (await member.uploadPhoto(Buffer.concat([photo], 2_000_000))).status,
      200
    );
    assertError(
      await member.uploadPhoto(Buffer.concat([photo], 2_000_001)),
      "payload_too_large",
      { message: "That photo is too large. The limit is 2 MB." }
    );
  });

  it("lets only the uploader fetch an upload and attach it, once and without text", async () => {
    const [uploader, otherMember] = await createMembers(server, 2);
    const { body: upload } = await uploader.uploadPhoto();
    const { photo_path } = upload;
    const { main, adhd } = uploader.rooms;
    assertError(
      await otherMember.request("GET", `/media/${photo_path}`),
      "not_found"
    );
    assertError(
      await otherMember.sendMessage(main, "", { photo_path }),
      "invalid_request",
      { field: "photo_path" }
    );

    const results = await Promise.all(
      [main, main, adhd].map((id) =>
        uploader.sendMessage(id, "", { photo_path })
      )
    );
    assert.deepEqual(countOutcomes(results), { ok: 1, invalid_request: 2 });
    assertFields(results.find(({ message }) => message).message, {
      ...upload,
      body: "",
    });
  });

  it("refuses a photo that clean-up discards during the send", async () => {
    const member = await createTestMember(server);
    const { photo_path } = (await member.uploadPhoto()).body;
    const cleanUp = await holdLocks(
      server,
      "UPDATE photos SET uploader_id = NULL WHERE path = $1",
      [photo_path]
    );
    const acknowledgement = member.sendMessage(member.rooms.main, "", {
      photo_path,
    });
    await cleanUp.waitForBlockedQueries(1);
    await cleanUp.commit();
    assertError(await acknowledgement, "invalid_request", {
      field: "photo_path",
    });
  });
});
