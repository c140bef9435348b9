import { Platform } from "react-native";

/** Returns the URL that opens a contact whose `kind` is phone, sms or link. */
export function createContactUrl({ kind, value, keyword }) {
  if (kind === "link") return value;
  const digits = value.replace(/\D/g, "");
  if (kind === "phone") return `tel:${digits}`;
  const separator = Platform.OS === "ios" ? "&" : "?";
  return keyword ? `sms:${digits}${separator}body=${keyword}` : `sms:${digits}`;
}
