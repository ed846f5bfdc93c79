import { useRef, useState } from 'react';

/** Runs a user's action at most once at a time, and keeps its failure for showing. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const [state, setState] = useState<{ isBusy: boolean; error?: unknown }>({ isBusy: false });
  // State lags a render behind, which a double tap can beat.
  const isRunning = useRef(false);

  function run(...args: Args): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    function finish(error?: unknown): void {
      isRunning.current = false;
      setState({ isBusy: false, error });
    }
    work(...args).then(() => finish(), finish);
  }

  return { ...state, run };
}
