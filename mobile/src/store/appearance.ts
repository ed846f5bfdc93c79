import AsyncStorage from '@react-native-async-storage/async-storage';
import { isOneOf } from '@haulgate/domain';
import { Appearance, Platform } from 'react-native';
import { create } from 'zustand';

export const appearances = ['system', 'light', 'dark'] as const;
type Choice = (typeof appearances)[number];

// It belongs to the device, so it outlasts a sign-out.
const storageKey = 'appearance';

export const useAppearance = create<{ choice: Choice }>(() => ({ choice: 'system' }));

// The keyboard and the system's dialogs follow it too.
useAppearance.subscribe(({ choice }) => {
  if (Platform.OS !== 'web')
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
});

export function chooseAppearance(choice: Choice): void {
  useAppearance.setState({ choice });
  void AsyncStorage.setItem(storageKey, choice);
}

export async function restoreAppearance(): Promise<void> {
  const choice = await AsyncStorage.getItem(storageKey);
  if (isOneOf(appearances, choice)) useAppearance.setState({ choice });
}
