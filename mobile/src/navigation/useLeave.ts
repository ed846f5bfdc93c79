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
    const index = stack?.routes.findIndex((route) => route.key === key) ?? -1;
    // A slow save can finish after its user has left, or while they are being asked about leaving.
    if (!stack || index === -1) return;
    const leaving = stack.routes
      .slice(index, index + 2)
      .filter((route) => route.key === key || route.name === 'Sheet');
    finishedRoutes.add(key);
    navigation.dispatch({
      ...StackActions.pop(leaving.length),
      source: leaving[leaving.length - 1]?.key,
      target: stack.key,
    });
    finishedRoutes.delete(key);
  }, [navigation, key]);
}
