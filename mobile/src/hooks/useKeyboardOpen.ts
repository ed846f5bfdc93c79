import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

const useKeyboard = create(() => ({ isOpen: false }));

Keyboard.addListener('keyboardDidShow', () => useKeyboard.setState({ isOpen: true }));
Keyboard.addListener('keyboardDidHide', () => useKeyboard.setState({ isOpen: false }));

export const useKeyboardOpen = () => useKeyboard((state) => state.isOpen);

/** The safe area's edges. An open keyboard already covers the home bar. */
export function useEdges() {
  const insets = useSafeAreaInsets();
  return useKeyboardOpen() ? { ...insets, bottom: 0 } : insets;
}
