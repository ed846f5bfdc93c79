import { dayIn } from '@haulgate/domain';
import { useSyncExternalStore } from 'react';
import { useMe } from '../store/account';

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** Renders again whenever `read` gives another text for the present moment. */
export const useClock = (read: (now: Date) => string) =>
  useSyncExternalStore(everySecond, () => read(new Date()));

/** Today in the organization's time zone, wherever the device is. */
export function useToday(): string {
  const { timeZone } = useMe().organization;
  return useClock((now) => dayIn(timeZone, now));
}
