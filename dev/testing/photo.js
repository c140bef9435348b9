import { crc32 } from "node:zlib";
import sharp from "sharp";

const SUNRISE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1200 900">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#5d76b5"/><stop offset=".55" stop-color="#eba9a0"/><stop offset="1" stop-color="#ffdf9e"/>
  </linearGradient>
  <linearGradient id="lake" x2="0" y2="1">
    <stop stop-color="#f3bd97"/><stop offset="1" stop-color="#46608f"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop stop-color="#fff6d6"/><stop offset="1" stop-color="#fff6d6" stop-opacity="0"/>
  </radialGradient>
  <rect width="1200" height="580" fill="url(#sky)"/>
  <circle cx="700" cy="440" r="280" fill="url(#glow)"/>
  <circle cx="700" cy="440" r="70" fill="#fffbea"/>
  <path d="M0 420Q170 310 350 410T700 490T980 420T1200 390V580H0Z" fill="#8d83ad"/>
  <path d="M0 480Q200 430 420 520T840 540T1200 480V580H0Z" fill="#566491"/>
  <rect y="578" width="1200" height="322" fill="url(#lake)"/>
  <path d="M610 606H790M640 640H770M590 676H690M720 676H800M655 718H750M680 764H725" stroke="#fff3d1" stroke-width="8" stroke-linecap="round" opacity=".7"/>
  <g fill="#1f3347">
    <path d="M0 760Q260 740 520 900H0Z"/>
    <path d="M110 390l48 130h-24l56 120h-30l56 140H4l56-140H30l56-120H62Z"/>
    <path d="M250 560l34 90h-16l40 80h-22l40 100H174l40-100h-22l40-80h-16Z"/>
  </g>
  <path d="M880 220q18-18 34 2q16-20 34-4M970 172q13-13 25 1q12-15 25-3" fill="none" stroke="#39466f" stroke-width="5" stroke-linecap="round"/>
</svg>`;

/** Returns an encoded picture of a sunrise over a lake. */
export function createTestPhoto({
  width = 400,
  height = 300,
  format = "jpeg",
} = {}) {
  return sharp(Buffer.from(SUNRISE_SVG))
    .resize(width, height)
    .toFormat(format)
    .toBuffer();
}

/** Returns a small PNG that declares `dimension` by `dimension` pixels. */
export async function createOversizedPng(dimension) {
  const bytes = await createTestPhoto({ format: "png" });
  // The IHDR chunk has its type at 12, width at 16, height at 20 and CRC at 29.
  bytes.writeUInt32BE(dimension, 16);
  bytes.writeUInt32BE(dimension, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}
