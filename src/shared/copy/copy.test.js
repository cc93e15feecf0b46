import { readdirSync, readFileSync } from 'node:fs';
import { i18n } from './index';

const sources = ['app', 'src']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
  .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
  .map((file) => readFileSync(file, 'utf8'));

test('every string that the code names exists', () => {
  const areas = Object.keys(i18n.getResourceBundle('en', 'translation'));
  const quotedKey = new RegExp(`'((?:${areas.join('|')})\\.[\\w.]+)'`, 'g');
  const named = sources.flatMap((source) => [...source.matchAll(quotedKey)].map(([, key]) => key));
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((key) => !i18n.exists(key) && !i18n.exists(`${key}_other`))).toEqual([]);
});
