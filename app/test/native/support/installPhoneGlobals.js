import NativeFormData from "react-native/Libraries/Network/FormData";
import NativeXMLHttpRequest from "react-native/Libraries/Network/XMLHttpRequest";

const { installFormDataPatch } = jest.requireActual("expo/src/winter/FormData");

// Jest leaves Node's networking globals in place. axios selects its adapter by these.
globalThis.FormData = installFormDataPatch(NativeFormData);
globalThis.XMLHttpRequest = NativeXMLHttpRequest;
