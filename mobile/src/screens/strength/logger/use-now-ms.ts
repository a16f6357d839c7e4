import { useEffect, useState } from 'react';

import { useServices } from '@/services/services-context';

const UPDATE_INTERVAL_MS = 250;

/** The current time, re-rendering once a second. */
export function useNowMs(): number {
  const { clock } = useServices();
  const [nowSec, setNowSec] = useState(() => Math.ceil(clock.now().getTime() / 1000));
  useEffect(() => {
    const updateTime = (): void => setNowSec(Math.ceil(clock.now().getTime() / 1000));
    const interval = setInterval(updateTime, UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);
  return nowSec * 1000;
}
