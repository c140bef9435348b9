import { SECOND_MS } from "@porchside/common";
import { useEffect, useState } from "react";

/** Counts down from `durationMs` by the clock, so time in the background counts. */
export function useCountdown(durationMs) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedMs = Math.max(0, currentTime - startTime);
  const isRunning = elapsedMs < durationMs;

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => setCurrentTime(Date.now()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  return {
    isRunning,
    remainingSeconds: Math.ceil((durationMs - elapsedMs) / SECOND_MS),
    restartCountdown: () => setStartTime(Date.now()),
  };
}
