import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/App.jsx";
import { createDeviceServices } from "./src/services/device/createDeviceServices.js";

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
