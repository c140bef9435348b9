export { hasCrisisPhrase } from "./crisisDetection.js";
