import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { request } from './http';
import { keyValue } from './keyValue';
import { network } from './network';
import { secrets } from './secrets';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 0, setItemAsync: jest.fn() }));

test('the key-value store writes, removes and reads through AsyncStorage', async () => {
  await AsyncStorage.setItem('old', '1');
  await keyValue.write(Object.entries({ old: null, fresh: '2' }));
  expect([await keyValue.keys(), await keyValue.read(['old', 'fresh'])]).toEqual([['fresh'], [null, '2']]);
});

test('the token stays readable while the phone is locked', async () => {
  await secrets.write('token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sign-in', 'token', { keychainAccessible: 0 });
});

test('NetInfo polls nobody, and only a definite no is offline', () => {
  const seen = [];
  network.watch((online) => seen.push(online));
  for (const isConnected of [null, false, true]) NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect([seen, NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()]).toEqual([[true, false, true], false]);
});

test.each([
  ['offline', 200, '<html>Accept the Wi-Fi terms</html>'],
  ['unauthorized', 401, '{}'],
  ['refused', 404, '{}'],
  ['server', 502, 'Bad gateway'],
])('a call is %s on %d %s', async (kind, status, text) => {
  global.fetch = async () => ({ ok: status === 200, status, text: async () => text });
  expect(await request({ path: '/me' })).toMatchObject({ ok: false, kind });
});

test('a call that hangs times out', async () => {
  global.fetch = (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  expect(await request({ path: '/me', timeoutMs: 1 })).toEqual({ ok: false, kind: 'timeout' });
});
