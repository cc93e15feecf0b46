import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesIn } from './files.js';
import { ROOT } from './run.js';

const PACKERS = {
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
  // The top quality takes ten times as long to save another few percent.
  br: (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
};

/** Writes packed twins of the large files, so that the server never compresses them on a request. */
export function compressFolder(folder) {
  const files = filesIn(folder)
    .filter((file) => /\.(js|ttf|wav)$/.test(file))
    .map((file) => join(ROOT, file));
  const pack = async (file, [extension, packer]) =>
    writeFile(`${file}.${extension}`, await packer(await readFile(file)));
  return Promise.all(files.flatMap((file) => Object.entries(PACKERS).map((entry) => pack(file, entry))));
}
