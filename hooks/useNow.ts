import { useEffect, useState } from "react";

const UPDATE_INTERVAL_MS = 30_000;

/** Rerenders the caller often enough to keep "2 min ago" and deadlines current. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
