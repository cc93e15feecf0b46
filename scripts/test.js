import { installBrowserIfMissing } from './lib/browser.js';
import { installMissing } from './lib/install.js';
import { run } from './lib/run.js';
import { buildWebIfStale } from './lib/webBuild.js';

installMissing();
installBrowserIfMissing();
await buildWebIfStale();
for (const script of ['lint', 'test:node', 'test:app', 'test:browser']) run('npm', ['run', script]);
