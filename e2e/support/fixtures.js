import { test as base, expect } from '@playwright/test';
import { launchServer } from './server.js';

/** Every test gets a server of its own, and fails on any uncaught error in a page. */
export const test = base.extend({
  serverEnv: [{}, { option: true }],
  server: async ({ serverEnv }, use) => {
    const server = await launchServer({ env: serverEnv });
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
  context: async ({ context }, use) => {
    const errors = [];
    context.on('weberror', (error) => errors.push(error.error().stack));
    await use(context);
    expect(errors).toEqual([]);
  },
  /** Opens a page that shares nothing with the first: another phone. */
  newDevice: async ({ browser, baseURL }, use) => {
    const contexts = [];
    await use(async () => {
      contexts.push(await browser.newContext({ baseURL }));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
