import { NativeModules, ReactNativeVersion } from "react-native";
import NativeFormData from "react-native/Libraries/Network/FormData";
import NativeXMLHttpRequest from "react-native/Libraries/Network/XMLHttpRequest";

const { installFormDataPatch } = jest.requireActual("expo/src/winter/FormData");

// Jest leaves Node's networking globals in place. axios selects its adapter by these.
globalThis.FormData = installFormDataPatch(NativeFormData);
globalThis.XMLHttpRequest = NativeXMLHttpRequest;

// Hermes implements only Collator, DateTimeFormat and NumberFormat.
for (const name of [
  "DisplayNames",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
]) {
  delete Intl[name];
}

// The preset reports version 1000.0.0, for which libraries select deprecated APIs.
const platformConstants = NativeModules.PlatformConstants.getConstants();
NativeModules.PlatformConstants.getConstants = () => ({
  ...platformConstants,
  reactNativeVersion: ReactNativeVersion,
});
