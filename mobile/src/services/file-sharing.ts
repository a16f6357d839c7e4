export interface SharedFile {
  name: string;
  mimeType: string;
  /** The Uniform Type Identifier, for iOS. */
  typeIdentifier: string;
  /** Produces the content in order, so a large file is never one string. */
  writeContent(append: (text: string) => void): Promise<void> | void;
}

export interface FileSharing {
  /** Writes the file, then opens the share sheet. */
  shareFile(userId: string, file: SharedFile): Promise<void>;
  deleteSharedFiles(userId: string): Promise<void>;
}
