import type { ExportFile, FileSystem, PickedFile } from '../src/transfer/fileSystem';

function createExportFile(fileName: string, mimeType: string): ExportFile {
  const chunks: Blob[] = [];
  return {
    async appendText(text) {
      chunks.push(new Blob([text]));
      // Returns to the event loop, as a write on a phone does.
      await new Promise((resolve) => setTimeout(resolve));
    },

    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },

    discard() {},
  };
}

function openFile(file: File): PickedFile {
  let offset = 0;
  return {
    sizeBytes: file.size,
    async readBytes(maxByteCount) {
      const buffer = await file.slice(offset, offset + maxByteCount).arrayBuffer();
      offset += buffer.byteLength;
      return new Uint8Array(buffer);
    },
    close() {},
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files && openFile(input.files[0])));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Sharing downloads the file, and picking opens the browser's file chooser. */
export function createBrowserFileSystem(): FileSystem {
  return { createExportFile, pickFile, deleteExportFiles() {} };
}
