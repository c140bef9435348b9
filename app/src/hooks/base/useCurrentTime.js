import { SECOND_MS } from "@porchside/common";
import { useEffect, useState } from "react";

const UPDATE_INTERVAL_MS = 15 * SECOND_MS;

/** Returns the time in milliseconds, updated often enough for relative times. */
export function useCurrentTime() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(
      () => setNow(Date.now()),
      UPDATE_INTERVAL_MS
    );
    return () => clearInterval(intervalId);
  }, []);
  return now;
}
