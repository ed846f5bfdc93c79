// A browser has two more ways out of a form than a phone: see pageExits.web.ts.

export const browserBackUndone = () => Promise.resolve();

export const warnBeforeUnload = (): (() => void) | undefined => undefined;
