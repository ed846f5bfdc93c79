import type { Page } from '@haulgate/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { listQuery } from '../api/queryClient';
import { useIsOffline } from '../store/connection';
import { useSettled } from './useSettled';

/** The state of a search field, and the text to send once typing pauses. */
export function useSearch() {
  const [value, onChangeText] = useState('');
  const settled = useSettled(value.trim());
  return { field: { value, onChangeText }, q: (value && settled) || undefined };
}

export type Search = ReturnType<typeof useSearch>;

/** A list whose rows stay until the next search answers. Offline they go, since none will. */
export function useSearchedList<Reply extends Page<unknown>>(
  options: ReturnType<typeof listQuery<Reply>>,
) {
  const isOffline = useIsOffline();
  const [, path] = options.queryKey;
  return useInfiniteQuery({
    ...options,
    placeholderData: (rows, last) => (!isOffline && last?.queryKey[1] === path ? rows : undefined),
  });
}
