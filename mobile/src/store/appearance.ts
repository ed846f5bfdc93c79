import AsyncStorage from '@react-native-async-storage/async-storage';
import { isOneOf } from '@haulgate/domain';
import { create } from 'zustand';

export const appearances = ['system', 'light', 'dark'] as const;
type Appearance = (typeof appearances)[number];

// It belongs to the device, so it outlasts a sign-out.
const storageKey = 'appearance';

export const useAppearance = create<{ choice: Appearance }>(() => ({ choice: 'system' }));

export function chooseAppearance(choice: Appearance): void {
  useAppearance.setState({ choice });
  void AsyncStorage.setItem(storageKey, choice);
}

export async function restoreAppearance(): Promise<void> {
  const choice = await AsyncStorage.getItem(storageKey);
  if (isOneOf(appearances, choice)) useAppearance.setState({ choice });
}
