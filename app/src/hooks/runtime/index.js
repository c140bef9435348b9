export { queryKeys } from "../../services/api/queryKeys.js";
export { RuntimeProvider } from "./RuntimeProvider.jsx";
export * from "./useConnection.js";
export * from "./usePhotoSource.js";
export * from "./usePreference.js";
export { useApi, useRuntime, useServices } from "./useRuntime.js";
export * from "./useSession.js";
