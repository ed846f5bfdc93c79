/** The browser has already stepped back by the time that a screen refuses to go. */
export const undoBrowserBack = () =>
  new Promise<unknown>((resolve) => {
    addEventListener('popstate', resolve, { once: true });
    history.forward();
  });

export function warnBeforeUnload(): () => void {
  const warn = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', warn);
  return () => removeEventListener('beforeunload', warn);
}
