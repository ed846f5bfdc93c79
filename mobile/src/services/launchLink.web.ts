export const launchLink = () => Promise.resolve(location.href);

export const forgetLaunchLink = () => history.replaceState(null, '', '/');

export function onLink(listener: (url: string) => void): () => void {
  const report = () => listener(location.href);
  addEventListener('hashchange', report);
  return () => removeEventListener('hashchange', report);
}
