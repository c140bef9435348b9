import { PUBLIC_PAGE_PATHS } from "@porchside/common";
import express, { Router } from "express";

import { allowAnonymous } from "../middlewares/access.js";
import { ASSET_DIRECTORIES, renderPage } from "../pages/index.js";

export const pageRouter = Router();

for (const [pageName, pagePath] of Object.entries(PUBLIC_PAGE_PATHS)) {
  pageRouter.get(pagePath, allowAnonymous, ({ app }, response) => {
    response.send(renderPage(pageName, app.locals.context.config));
  });
}

export const assetRouter = Router().use(
  "/assets",
  allowAnonymous,
  ASSET_DIRECTORIES.map((directory) =>
    express.static(directory, { index: false, maxAge: "1h", redirect: false })
  )
);
