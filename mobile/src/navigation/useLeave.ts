import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

const finishedRoutes = new Set<string>();

export const isFinished = (routeKey: string) => finishedRoutes.has(routeKey);

/** Closes this screen or sheet once its work is done, with no question about what was typed. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(() => {
    const stack = navigation.getState();
    // A slow save can finish after its user has already left.
    if (!stack?.routes.some((route) => route.key === key)) return;
    finishedRoutes.add(key);
    navigation.dispatch({ ...StackActions.pop(), source: key, target: stack.key });
    finishedRoutes.delete(key);
  }, [navigation, key]);
}
