import type { ExportFile, FileSystem, PickedFile } from '../../src/transfer/fileSystem';
import type { FakeTime } from './fakeTime';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface FakeFileSystem extends FileSystem {
  /** What the share sheet has received, oldest first. */
  sharedFiles: SharedFile[];
  listExportFileNames(): string[];
  /** Sets what the rider picks. With null, the rider cancels the picker. */
  setPickedFile(content: string | Uint8Array | null, options?: { sizeBytes: number }): void;
  /** Makes each read and write take `latencyMs` of fake time. */
  setLatencyMs(latencyMs: number): void;
  /** Makes each read and write reject. */
  setIsFailing(isFailing: boolean): void;
  killProcess(): void;
}

export function createFakeFileSystem({ time }: { time: FakeTime }): FakeFileSystem {
  const sharedFiles: SharedFile[] = [];
  const exportFileNames = new Set<string>();
  let pickedContent: { bytes: Uint8Array; sizeBytes: number } | null = null;
  let latencyMs = 0;
  let isFailing = false;
  let processId = 0;

  async function waitForDisk(): Promise<void> {
    const callerProcessId = processId;
    if (latencyMs > 0) await new Promise<void>((resolve) => time.startTimer(resolve, latencyMs));
    else await Promise.resolve();
    if (callerProcessId !== processId) await new Promise<never>(() => {});
    if (isFailing) throw new Error('Simulated file I/O failure');
  }

  function createExportFile(fileName: string, mimeType: string): ExportFile {
    const chunks: string[] = [];
    exportFileNames.add(fileName);
    return {
      async appendText(text) {
        await waitForDisk();
        chunks.push(text);
      },
      share: async () => void sharedFiles.push({ fileName, mimeType, text: chunks.join('') }),
      discard: () => void exportFileNames.delete(fileName),
    };
  }

  async function pickFile(): Promise<PickedFile | null> {
    if (!pickedContent) return null;
    const { bytes, sizeBytes } = pickedContent;
    let offset = 0;
    return {
      sizeBytes,
      async readBytes(maxByteCount) {
        await waitForDisk();
        const chunk = bytes.subarray(offset, offset + maxByteCount);
        offset += chunk.length;
        return chunk;
      },
      close() {},
    };
  }

  return {
    sharedFiles,
    createExportFile,
    pickFile,
    deleteExportFiles: () => exportFileNames.clear(),
    listExportFileNames: () => [...exportFileNames],

    setPickedFile(content, options) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      pickedContent = bytes && { bytes, sizeBytes: options?.sizeBytes ?? bytes.length };
    },

    setLatencyMs(value) {
      latencyMs = value;
    },

    setIsFailing(value) {
      isFailing = value;
    },

    killProcess() {
      processId += 1;
    },
  };
}
