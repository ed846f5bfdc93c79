import { queryClient, refresh } from '@haulgate/mobile/src/api/queryClient';
import { keepOfflineCopy } from '@haulgate/mobile/src/services/offlineCopy';
import { useAccount } from '@haulgate/mobile/src/store/account';
import AsyncStorage from '@react-native-async-storage/async-storage';

jest.useFakeTimers();

test('the offline copy stays within 1 MB, and keeps what was loaded last', async () => {
  useAccount.setState({ profile: { orgId: 'org', id: 'me' } });
  const stop = await keepOfflineCopy();
  const detail = { notes: `$& ${'क'.repeat(2000)}` };
  for (let id = 1; id <= 300; id += 1)
    queryClient.setQueryData(['shipment', id], detail, { updatedAt: Date.now() - 300 + id });
  await jest.advanceTimersByTimeAsync(2000);
  stop();
  expect(
    new TextEncoder().encode(await AsyncStorage.getItem('user:org:me:cache')).length,
  ).toBeLessThan(1_001_000);

  queryClient.clear();
  (await keepOfflineCopy())();
  expect([1, 300].map((id) => queryClient.getQueryData(['shipment', id]))).toEqual([
    undefined,
    detail,
  ]);
});

test('a read that began before a change does not count as fresh after it', async () => {
  const queryKey = ['shipments', 'a hidden tab'];
  const queryFn = () =>
    new Promise((resolve) => setTimeout(() => resolve('before the change'), 3000));
  await Promise.all([
    queryClient.prefetchQuery({ queryKey, queryFn }),
    refresh('shipments'),
    jest.advanceTimersByTimeAsync(3000),
  ]);
  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});
