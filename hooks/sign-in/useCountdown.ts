import { useEffect, useState } from "react";

const TICK_MS = 1_000;

type Countdown = { remainingSeconds: number; restart: () => void };

/** Follows the wall clock, because timers pause while the agent is in the mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(
    0,
    Math.round((currentTime - startTime) / TICK_MS),
  );
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restart: () => setStartTime(Date.now()) };
}
