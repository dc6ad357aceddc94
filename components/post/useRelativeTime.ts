import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { formatRelativeTime } from '../../domain/values/relativeTime';

/** Returns the age of `timestamp` as text, updated every minute. */
export function useRelativeTime(timestamp: string): string {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);

  return formatRelativeTime(timestamp, now);
}
