/** The browser steps back before a screen can refuse. React Navigation then steps forward again, if left alone. */
export async function browserBackUndone(): Promise<void> {
  if (window.event?.type !== 'popstate') return;
  await new Promise((resolve) =>
    addEventListener('popstate', () => setTimeout(resolve), { once: true }),
  );
}

export function warnBeforeUnload(): () => void {
  const warn = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', warn);
  return () => removeEventListener('beforeunload', warn);
}
