import { useEffect, useState } from 'react';

import { formatTimeLeft } from '@/domain/challenges/formatTimeLeft';

const TICK_INTERVAL_MS = 1000;

/** Returns the live countdown to `closesAt`. It is for display only: the server decides when entries close. */
export function useTimeLeft(closesAt: number): string {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    // Keeping the previous time while the text is unchanged avoids a render each second.
    const updateTime = (): void =>
      setNow((last) =>
        formatTimeLeft(closesAt - last) === formatTimeLeft(closesAt - Date.now()) ? last : Date.now(),
      );
    const timer = setInterval(updateTime, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [closesAt]);

  return formatTimeLeft(closesAt - now);
}
