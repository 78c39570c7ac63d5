import { closeSync, fstatSync, openSync, read, write } from 'node:fs';
import { promisify } from 'node:util';

import type { FileSystem } from '../../src/transfer/fileSystem';

const readAsync = promisify(read);
const writeAsync = promisify(write);

/** Writes every export to `filePath` and picks that file for every import. */
export function createNodeFileSystem(filePath: string): FileSystem {
  return {
    deleteExportFiles() {},

    createExportFile() {
      const descriptor = openSync(filePath, 'w');
      return {
        appendText: async (text) => void (await writeAsync(descriptor, text)),
        share: async () => closeSync(descriptor),
        discard: () => closeSync(descriptor),
      };
    },

    async pickFile() {
      const descriptor = openSync(filePath, 'r');
      return {
        sizeBytes: fstatSync(descriptor).size,
        async readBytes(maxByteCount) {
          const buffer = new Uint8Array(maxByteCount);
          const { bytesRead } = await readAsync(descriptor, buffer, 0, maxByteCount, null);
          return buffer.subarray(0, bytesRead);
        },
        close: () => closeSync(descriptor),
      };
    },
  };
}
