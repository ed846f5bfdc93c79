import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life, which calls the latest `callback`. It lets a memoized child rest. */
export function useStableCallback<Argument>(callback: (argument: Argument) => void) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((argument: Argument) => latest.current(argument), []);
}
