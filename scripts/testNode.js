// Node 20's test runner has no patterns, so this finds the files. Arguments name folders or files.
import { filesIn } from './lib/files.js';
import { run } from './lib/run.js';

const paths = process.argv.length > 2 ? process.argv.slice(2) : ['core', 'server', 'scripts', 'plugins'];
const files = filesIn(...paths).filter((file) => file.endsWith('.test.js'));
if (files.length === 0) {
  console.error(`There are no tests in ${paths.join(', ')}.`);
  process.exit(2);
}
run('node', ['--test', '--test-reporter=spec', ...files]);
