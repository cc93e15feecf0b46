import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { startServer } from '../testing/startServer.js';

const BUNDLE = 'index-0123456789abcdef0123456789abcdef.js';
const AS_PAGE = { headers: { accept: 'text/html,*/*' } };

async function serveBuild(t, files) {
  const folder = await mkdtemp(join(tmpdir(), 'workout-timer-log-web-'));
  t.after(() => rm(folder, { recursive: true }));
  const webDir = join(folder, 'dist');
  await mkdir(webDir);
  for (const [name, content] of Object.entries(files)) await writeFile(join(webDir, name), content);
  return startServer(t, { config: { webDir } });
}

test("any page's address opens the app, while an unknown call or file is a JSON 404", async (t) => {
  const { call } = await serveBuild(t, { 'index.html': 'the app' });
  for (const answer of [await call('GET', '/'), await call('GET', '/s/abc'), await call('GET', '/log?x=1', AS_PAGE)]) {
    assert.deepEqual([answer.status, answer.body, answer.headers.get('cache-control')], [200, 'the app', 'no-cache']);
  }
  for (const answer of [await call('GET', '/log'), await call('GET', '/old.js'), await call('POST', '/log', AS_PAGE)]) {
    assert.deepEqual([answer.status, answer.body.error.code], [404, 'notFound']);
  }
});

test('a hashed file is cached for good and sent compressed; the service worker is always checked', async (t) => {
  const { call } = await serveBuild(t, { [BUNDLE]: 'code', [`${BUNDLE}.gz`]: gzipSync('code'), 'sw.js': 'worker' });
  const { body, headers } = await call('GET', `/${BUNDLE}`);
  assert.deepEqual([body, headers.get('content-encoding')], ['code', 'gzip']);
  assert.match(headers.get('cache-control'), /immutable/);
  assert.match(headers.get('content-type'), /javascript/);
  assert.equal((await call('GET', '/sw.js')).headers.get('cache-control'), 'no-cache');
});

test('nothing hidden or outside the build is served', async (t) => {
  const { call } = await serveBuild(t, { '.sources': 'hidden', '../outside.txt': 'private' });
  for (const path of ['/.sources', '/..%2Foutside.txt', '/%00']) assert.equal((await call('GET', path)).status, 404);
});

test('with no build, the page says how to make one', async (t) => {
  const { call } = await serveBuild(t, {});
  assert.match((await call('GET', '/', AS_PAGE)).body.error.message, /npm run build/);
});
