// Chromium itself logs these for every failed request, also a handled one.
const FAILED_REQUEST_LINE =
  /^(Failed to load resource: |WebSocket connection to '.*' failed)/;

/** Appends the console errors, warnings and uncaught errors of `context` to `lines`. */
export function recordConsoleErrors(context, lines) {
  context.on("console", (message) => {
    const isProblem = ["error", "warning"].includes(message.type());
    if (isProblem && !FAILED_REQUEST_LINE.test(message.text())) {
      lines.push(`${message.type()}: ${message.text()}`);
    }
  });
  context.on("weberror", (webError) => {
    const error = webError.error();
    lines.push(`uncaught: ${error.stack || error.message}`);
  });
}
