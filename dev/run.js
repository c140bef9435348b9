import { once } from "node:events";
import path from "node:path";
import { parseArgs } from "node:util";
import { seedDatabase, TEST_LOGINS } from "./seed/index.js";
import {
  createApiServer,
  MAIL_SETTINGS,
  SYSTEM_CLOCK,
} from "./server/apiServer.js";
import { prepareDevData } from "./server/devData.js";
import { spawnExpo } from "./server/expo.js";
import { startInbox } from "./server/inbox/index.js";
import { startMailServer } from "./server/mailServer.js";
import {
  findFreePort,
  findLanAddress,
  LOOPBACK_ADDRESS,
} from "./server/network.js";
import { SetupError } from "./server/postgres.js";

const {
  DEV_HOST = findLanAddress(),
  DEV_API_PORT = 4000,
  DEV_APP_PORT = 8081,
  DEV_INBOX_PORT = 8025,
  DEV_DATA_DIRECTORY = path.join(import.meta.dirname, ".data"),
  LOG_LEVEL = "warn",
} = process.env;
const INITIAL_PARENT_PID = process.ppid;
const PARENT_POLL_INTERVAL_MS = 250;
const isLoopbackOnly = DEV_HOST === LOOPBACK_ADDRESS;
const listenAddress = isLoopbackOnly ? LOOPBACK_ADDRESS : "0.0.0.0";

function printMail({ to, subject, code }) {
  console.log(
    code ? `Sign-in code for ${to}: ${code}` : `E-mail to ${to}: ${subject}`
  );
}

function printAddresses({ appUrl, appPort, apiUrl, inboxUrl }) {
  const phoneUrl = isLoopbackOnly
    ? "not reachable; set DEV_HOST to this machine's network address"
    : `exp://${DEV_HOST}:${appPort}`;
  console.log(`
Porchside is running. Ctrl-C stops it.

  App    ${appUrl}
  Phone  ${phoneUrl}
  Inbox  ${inboxUrl}
  API    ${apiUrl}

Sign up with any address, or sign in as ${TEST_LOGINS[0].email}.
Sign-in codes appear here and in the inbox, which lists more test logins.
`);
}

/** Runs Expo until it exits or this process gets a signal. Returns the exit code. */
async function runExpo(appPort, apiUrl) {
  const expo = spawnExpo(
    ["start", "--port", appPort, isLoopbackOnly ? "--localhost" : "--lan"],
    {
      stdio: "inherit",
      env: {
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST,
        ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: "1" }),
      },
    }
  );
  for (const eventName of ["SIGHUP", "SIGINT", "SIGTERM", "exit"]) {
    process.on(eventName, () => expo.kill());
  }
  // npm forwards SIGTERM only to its shell, whose exit leaves this process orphaned.
  setInterval(() => {
    if (process.ppid !== INITIAL_PARENT_PID) expo.kill();
  }, PARENT_POLL_INTERVAL_MS).unref();
  const [exitCode] = await once(expo, "exit");
  return expo.killed ? 0 : (exitCode ?? 1);
}

async function runDevEnvironment() {
  const { values } = parseArgs({ options: { reset: { type: "boolean" } } });
  const dataSettings = await prepareDevData({
    dataDirectory: DEV_DATA_DIRECTORY,
    shouldReset: values.reset,
    seedData(settings) {
      console.log("Creating the sample members and conversations…");
      return seedDatabase(settings);
    },
  });

  const pushes = [];
  const mailServer = await startMailServer(printMail);
  const apiServer = await createApiServer({
    env: {
      ...MAIL_SETTINGS,
      ...dataSettings,
      SMTP_URL: mailServer.url,
      HOST: listenAddress,
      PORT: String(await findFreePort(DEV_API_PORT, listenAddress)),
      LOG_LEVEL,
    },
    clock: SYSTEM_CLOCK,
    pushes,
  });
  const apiPort = new URL(await apiServer.listen()).port;
  const apiUrl = `http://${DEV_HOST}:${apiPort}`;
  const appPort = await findFreePort(DEV_APP_PORT, listenAddress);
  const appUrl = `http://${LOOPBACK_ADDRESS}:${appPort}`;
  const inbox = await startInbox({
    port: await findFreePort(DEV_INBOX_PORT, LOOPBACK_ADDRESS),
    pool: apiServer.pool,
    mails: mailServer.mails,
    pushes,
    logins: TEST_LOGINS,
    appUrl,
  });

  printAddresses({ appUrl, appPort, apiUrl, inboxUrl: inbox.url });
  process.exitCode = await runExpo(appPort, apiUrl);

  inbox.close();
  await apiServer.close();
  await mailServer.close();
}

try {
  await runDevEnvironment();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
