import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

export const useConnection = create(() => ({ isOffline: false }));

export const useIsOffline = () => useConnection((state) => state.isOffline);

export function setOffline(isOffline: boolean): void {
  if (useConnection.getState().isOffline === isOffline) return;
  onlineManager.setOnline(!isOffline);
  useConnection.setState({ isOffline });
}

export const onBackOnline = (listener: () => void) =>
  useConnection.subscribe(({ isOffline }) => {
    if (!isOffline) listener();
  });
