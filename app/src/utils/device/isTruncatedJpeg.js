const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;

/** Whether `bytes` start a JPEG whose image data has no end marker. */
export function isTruncatedJpeg(bytes) {
  const hasMarker = (offset, marker) =>
    bytes[offset] === MARKER_PREFIX && bytes[offset + 1] === marker;
  if (!hasMarker(0, START_OF_IMAGE)) return false;

  // Skip the header segments: an EXIF thumbnail has an end marker of its own.
  let offset = 2;
  while (bytes[offset] === MARKER_PREFIX && !hasMarker(offset, START_OF_SCAN)) {
    const isFillByte = bytes[offset + 1] === MARKER_PREFIX;
    const segmentLength = (bytes[offset + 2] << 8) | bytes[offset + 3];
    offset += isFillByte ? 1 : 2 + segmentLength;
  }

  for (let index = bytes.length - 2; index >= offset; index -= 1) {
    if (hasMarker(index, END_OF_IMAGE)) return false;
  }
  return true;
}
