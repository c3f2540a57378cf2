import type { PaperDimensions } from '@/domain/units/paper';

export interface OutgoingFile {
  /** Path in the cache store. Its last segment is the file name that the user sees. */
  cachePath: string;
  mimeType: string;
}

export type PrintResult =
  | { status: 'cancelled' }
  /** iOS: paper is what the user selected in the print dialog, when the system reports it. */
  | { status: 'printed'; paper: PaperDimensions | null }
  /** Android reports neither the outcome nor the paper. */
  | { status: 'dialogOpened' };

/** Moves files between the app and the system. Failure rejects; cancellation does not. */
export interface TransferService {
  saveToFiles(file: OutgoingFile): Promise<'saved' | 'cancelled'>;
  /** Resolves identically on success and cancellation. */
  shareFile(file: OutgoingFile): Promise<void>;
  printPdf(file: OutgoingFile, paper: PaperDimensions): Promise<PrintResult>;
  saveToPhotos(file: OutgoingFile): Promise<'saved' | 'denied'>;
  canSendMail(): Promise<boolean>;
  composeMail(subject: string, attachment: OutgoingFile): Promise<void>;
  /** Copies the selected file to cachePath in the cache store, replacing an existing file. */
  pickFile(cachePath: string): Promise<'picked' | 'cancelled'>;
}
