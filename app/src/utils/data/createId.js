import uuidModule from "react-native-uuid";

// Node, unlike Metro, does not unwrap the default export of a CommonJS module.
const uuid = uuidModule.default ?? uuidModule;

/** Returns a random UUID. */
export function createId() {
  return uuid.v4();
}
