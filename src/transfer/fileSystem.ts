export interface ExportFile {
  appendText(text: string): Promise<void>;
  /** Closes the file and opens the share sheet. Resolves when it closes, whatever was chosen. */
  share(): Promise<void>;
  /** Closes the file and deletes it, if it still exists. */
  discard(): void;
}

export interface PickedFile {
  sizeBytes: number;
  /** Returns the next bytes, or an empty array at the end of the file. */
  readBytes(maxByteCount: number): Promise<Uint8Array>;
  close(): void;
}

/** Reads and writes run off the JavaScript thread, so awaiting one lets the screen update. */
export interface FileSystem {
  /** Creates an empty file in the app's cache, replacing an earlier export named `fileName`. */
  createExportFile(fileName: string, mimeType: string): ExportFile;
  deleteExportFiles(): void;
  /** Opens the system's file picker. Resolves to null if the rider cancels. */
  pickFile(): Promise<PickedFile | null>;
}
