// npm runs this before it packs the project or installs it from git, and after an install in a checkout.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './lib/run.js';
import { buildWebIfStale } from './lib/webBuild.js';

if (existsSync(join(ROOT, 'node_modules', 'expo'))) await buildWebIfStale();
else console.error('The web app was not built: that needs the development packages. Run `npm ci --include=dev`.');
