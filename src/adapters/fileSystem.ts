import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExportFile, FileSystem, PickedFile } from '../transfer/fileSystem';

const EXPORT_DIRECTORY_NAME = 'exports';

function createExportFile(fileName: string, mimeType: string): ExportFile {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  // A handle rejects on a full disk. On iOS, `file.write` raises an uncatchable exception instead.
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();

  return {
    appendText: (text) => handle.writeBytes(encoder.encode(text)),

    async share() {
      handle.close();
      await shareAsync(file.uri, { mimeType });
    },

    discard() {
      handle.close();
      if (file.exists) file.delete();
    },
  };
}

function deleteExportFiles(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: mail and messaging apps often store JSON as application/octet-stream.
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (!file) return null;
  const handle = file.open(FileMode.ReadOnly);

  return {
    sizeBytes: handle.size ?? file.size,
    readBytes: (maxByteCount) => handle.readBytes(maxByteCount),

    close() {
      handle.close();
      // iOS hands over a private copy, whereas Android hands over the rider's own document.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    },
  };
}

export function createFileSystem(): FileSystem {
  return { createExportFile, deleteExportFiles, pickFile };
}
