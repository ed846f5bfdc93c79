import { releaseApiAddress } from '@haulgate/mobile/src/config/apiAddress';
import Constants from 'expo-constants';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

test('the release app takes its https address from the app config', () => {
  Constants.expoConfig.extra.serverUrl = 'https://gate.example';
  expect(releaseApiAddress()).toBe('https://gate.example/api/v1');
});

test.each(['http://gate.example', undefined])('it refuses the address %s', (serverUrl) => {
  Constants.expoConfig.extra.serverUrl = serverUrl;
  expect(releaseApiAddress).toThrow('only to an https address');
});
