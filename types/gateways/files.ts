import type { LocalFile } from './common';

export interface SharedFile {
  /** Includes the extension. Characters that a file system reserves are replaced. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: Uint8Array | string;
}

export interface PrintedDocument {
  name: string;
  html: string;
}

export interface FilesGateway {
  /** Returns null when the user cancels. */
  pickFile: (mimeTypes: string[]) => Promise<LocalFile | null>;
  appendToFormData: (formData: FormData, fieldName: string, file: LocalFile) => Promise<void>;
  /** Writes the file and opens the share sheet, from which the user saves or sends it. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Prints `html` to an A4 PDF file and opens the share sheet. */
  sharePdf: (document: PrintedDocument) => Promise<void>;
  /** Removes the app's copies of shared and picked files, and the downloaded images. */
  clearCache: () => Promise<void>;
}
