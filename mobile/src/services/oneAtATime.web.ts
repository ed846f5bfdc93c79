/** Across all tabs. A page on plain HTTP has no locks, and only `npm run dev -- --lan` serves one. */
export const oneAtATime = async <Result>(
  name: string,
  work: () => Promise<Result>,
): Promise<Result> => (isSecureContext ? await navigator.locks.request(name, work) : work());
