import { createAppConfig } from "@porchside/app/app.config.js";

const ASSET_DIRECTORY = "../app/assets";

export default {
  ...createAppConfig(ASSET_DIRECTORY),
  platforms: ["ios", "android", "web"],
  web: { favicon: `${ASSET_DIRECTORY}/favicon.png` },
};
