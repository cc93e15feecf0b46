import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { readConfig } from './config.js';
import { OperatorError } from './errors.js';

test('with nothing set, or blanks, the server is private to this machine and trusts no proxy', () => {
  const config = readConfig({ PORT: '', PUBLIC_URL: ' ' });
  assert.deepEqual(
    [config.host, config.port, config.dataDir, config.trustProxy, config.google],
    ['127.0.0.1', 8787, resolve('data'), false, undefined],
  );
});

test('an address may end in a slash, and a list may have spaces', () => {
  const config = readConfig({ PUBLIC_URL: 'https://Gym.example/', TRUST_PROXY: '127.0.0.1, 10.0.0.0/8' });
  assert.deepEqual([config.publicUrl, config.trustProxy], ['https://gym.example', ['127.0.0.1', '10.0.0.0/8']]);
});

test('a bad setting is named with what it should be, and its value is never echoed', () => {
  const bad = [
    ['PORT', 'eighty', /number/],
    ['PORT', '70000', /number/],
    ['PUBLIC_URL', 'gym.example', /address/],
    ['PUBLIC_URL', 'https://gym.example/app', /no path/],
    ['DATABASE_URL', 'mysql://user:secret@host/db', /postgres/],
    ['TRUST_PROXY', 'true', /addresses of your proxies/],
    ['TRUST_PROXY', '0.0.0.0/0', /addresses of your proxies/],
    ['CORS_ORIGINS', '*', /address/],
    ['LOG_LEVEL', 'loud', /one of/],
    ['IOS_APP_ID', 'org.gym', /team ID/],
    ['ANDROID_PACKAGE', 'org.gym', /together/],
  ];
  for (const [name, value, expected] of bad) {
    const saysWhy = (error) =>
      error instanceof OperatorError &&
      error.message.startsWith(name) &&
      expected.test(error.message) &&
      !error.message.includes('secret');
    assert.throws(() => readConfig({ [name]: value }), saysWhy, `${name}=${value}`);
  }
});
