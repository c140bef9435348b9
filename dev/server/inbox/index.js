import { once } from "node:events";
import path from "node:path";
import { FORMER_MEMBER } from "@porchside/common";
import { Eta } from "eta";
import express from "express";

const MAX_ENTRY_COUNT = 50;
const LOOPBACK_HOSTNAMES = ["127.0.0.1", "localhost"];
const ASSET_DIRECTORY = path.join(import.meta.dirname, "../../../app/assets");

const eta = new Eta({ views: import.meta.dirname });

const selectNewest = (entries) => entries.slice(-MAX_ENTRY_COUNT).reverse();

async function addDisplayNames(pool, pushes) {
  const { rows } = await pool.query(
    "SELECT id, display_name FROM users WHERE id = ANY($1)",
    [pushes.map(({ userId }) => userId)]
  );
  return pushes.map((push) => ({
    ...push,
    displayName:
      rows.find(({ id }) => id === push.userId)?.display_name ??
      FORMER_MEMBER.display_name,
  }));
}

// The page shows sign-in codes, so refuse a public name that resolves to loopback.
function requireLoopbackHost(request, response, next) {
  if (LOOPBACK_HOSTNAMES.includes(request.hostname)) next();
  else response.sendStatus(403);
}

/** Serves a page of the recorded `mails` and `pushes` on loopback only. */
export async function startInbox({
  port,
  pool,
  mails,
  pushes,
  logins,
  appUrl,
}) {
  const countEntries = () => mails.length + pushes.length;
  const httpServer = express()
    .use(requireLoopbackHost)
    .use(express.static(path.join(import.meta.dirname, "public")))
    .use("/assets", express.static(ASSET_DIRECTORY))
    .get("/entry-count", (request, response) => response.json(countEntries()))
    .get("/", async (request, response) => {
      response.send(
        eta.render("inboxPage", {
          appUrl,
          logins,
          entryCount: countEntries(),
          mails: selectNewest(mails),
          pushes: await addDisplayNames(pool, selectNewest(pushes)),
        })
      );
    })
    .listen(port, "127.0.0.1");
  await once(httpServer, "listening");

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    close() {
      httpServer.close().closeAllConnections();
    },
  };
}
