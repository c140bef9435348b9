const POLL_INTERVAL_MS = 1000;

async function reloadOnNewEntry() {
  const entryCount = await (await fetch("/entry-count")).text();
  if (entryCount !== document.body.dataset.entryCount) location.reload();
}

// A failed poll means that the dev server is stopped; a later one will succeed.
setInterval(() => reloadOnNewEntry().catch(() => {}), POLL_INTERVAL_MS);
