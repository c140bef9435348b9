import "@expo/metro-runtime";

import { App } from "@porchside/app/src/App.jsx";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

// require, because each branch loads modules that fail on the other platform.
if (Platform.OS === "web") {
  const { createBrowserServices } = require("./fakes/createBrowserServices.js");
  createBrowserServices().then((services) =>
    registerRootComponent(() => createElement(App, { services }))
  );
} else {
  require("@porchside/app");
}
