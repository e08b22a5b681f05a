/** A file outside the app's storage, from the picker or from another app. */
export interface ExternalFile {
  name: string;
  uri: string;
}

export interface FileReader {
  size: number;
  /** Returns fewer than length bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Paths are relative to the app's own storage. Writing creates parent directories and replaces a file. */
export interface FileStorage {
  /** Returns an empty array when the user cancels. */
  pickFiles(options: { multiple: boolean }): Promise<ExternalFile[]>;
  copyExternalFile(file: ExternalFile, path: string): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  /** Returns the paths of the files in directory, or an empty array when it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Deletes a file or a directory. Does nothing when path does not exist. */
  deletePath(path: string): Promise<void>;
  shareFile(path: string, mimeType: string): Promise<void>;
}
