import { installMissing } from './lib/install.js';
import { buildWebIfStale } from './lib/webBuild.js';

installMissing();
await buildWebIfStale();
await import('../server/cli.js');
