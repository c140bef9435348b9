export { isTruncatedJpeg } from "./isTruncatedJpeg.js";
