export interface PickedFile {
  name: string;
  /** Known before reading, so an oversized file is refused at once. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy that the picker made, where it made one. Reading also deletes it. */
  discard?(): void;
}

export interface FilePicker {
  /** Resolves to an empty list when the athlete cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
}
