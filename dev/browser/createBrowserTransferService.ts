import type { FileStore } from '@/services/files/FileStore';
import type { OutgoingFile, TransferService } from '@/services/transfer/TransferService';
import { selectFiles } from './selectFiles';

/** Every destination is a download. */
export function createBrowserTransferService(cacheStore: FileStore): TransferService {
  async function downloadFile({ cachePath, mimeType }: OutgoingFile): Promise<void> {
    const blob = new Blob([(await cacheStore.readBytes(cachePath)).slice()], { type: mimeType });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = cachePath.slice(cachePath.lastIndexOf('/') + 1);
    link.click();
  }

  return {
    saveToFiles: (file) => downloadFile(file).then(() => 'saved'),
    saveToPhotos: (file) => downloadFile(file).then(() => 'saved'),
    printPdf: (file, paper) => downloadFile(file).then(() => ({ status: 'printed', paper })),
    shareFile: downloadFile,
    canSendMail: async () => true,
    composeMail: (_subject, attachment) => downloadFile(attachment),
    async pickFile(cachePath) {
      const [file] = await selectFiles({ accept: '', multiple: false });
      if (!file) return 'cancelled';
      await cacheStore.writeFile(cachePath, new Uint8Array(await file.arrayBuffer()));
      return 'picked';
    },
  };
}
