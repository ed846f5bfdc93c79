import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotion = create(() => ({ isReduced: false }));

const setReduced = (isReduced: boolean) => useMotion.setState({ isReduced });

void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

export const useReducedMotion = () => useMotion((state) => state.isReduced);
