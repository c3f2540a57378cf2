import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import type { ExportFile } from '@/domain/export/exportFile';
import type { PaperOptions } from '@/domain/export/exportOptions';
import { getPaperDimensions, type PaperDimensions } from '@/domain/units/paper';
import { useShowToast } from '@/hooks/useShowToast';
import type { Confirmation } from '@/services/system/SystemService';
import { useExportTask } from './useExportTask';

/** Printers report nominal sizes with small rounding differences. */
const PAPER_TOLERANCE_MM = 2;
const PHOTO_ACCESS_CONFIRMATION: Confirmation = {
  title: 'Allow access to Photos',
  message: 'Cornerwise needs permission to add the plan to your photos. It never reads them.',
  confirmLabel: 'Open Settings',
};

type ExportFileFactory = () => ExportFile;

interface ExportDestinations {
  /** From 0 to 1 during an export, and otherwise null. */
  progress: number | null;
  /** Null until the system has responded. */
  canSendMail: boolean | null;
  /** True when the system reports that the last print used other paper than the PDF's. */
  hasPaperMismatch: boolean;
  saveToFiles: (createFile: ExportFileFactory) => void;
  shareFile: (createFile: ExportFileFactory) => void;
  mailFile: (createFile: ExportFileFactory, subject: string) => void;
  printPdf: (createPdf: ExportFileFactory, options: PaperOptions) => void;
  saveToPhotos: (images: ExportFile[]) => void;
}

function isSamePaper(a: PaperDimensions, b: PaperDimensions): boolean {
  return Math.hypot(a.widthMm - b.widthMm, a.heightMm - b.heightMm) <= PAPER_TOLERANCE_MM;
}

/** Android's print dialog cannot be given a paper size, and does not report the selected one. */
function createPaperReminder({ paperSize, orientation }: PaperOptions): Confirmation {
  return {
    title: `Print on ${paperSize} paper`,
    message: `On the next screen, choose paper size ${paperSize} and ${orientation}. Other paper changes the scale.`,
    confirmLabel: 'Continue',
  };
}

export function useExportDestinations(): ExportDestinations {
  const { transfer, system, cameraPermission } = useServices();
  const showToast = useShowToast();
  const { progress, runTask } = useExportTask();
  const [canSendMail, setCanSendMail] = useState<boolean | null>(null);
  const [hasPaperMismatch, setHasPaperMismatch] = useState(false);

  useEffect(() => {
    transfer.canSendMail().then(setCanSendMail, () => setCanSendMail(false));
  }, [transfer]);

  function saveToFiles(createFile: ExportFileFactory): void {
    runTask("Couldn't save file — try again or share instead", async (writeFiles) => {
      const [file] = await writeFiles([createFile()]);
      if ((await transfer.saveToFiles(file)) === 'saved') showToast('File saved');
    });
  }

  function shareFile(createFile: ExportFileFactory): void {
    runTask("Couldn't share file — try again", async (writeFiles) => {
      const [file] = await writeFiles([createFile()]);
      await transfer.shareFile(file);
    });
  }

  function mailFile(createFile: ExportFileFactory, subject: string): void {
    runTask("Couldn't start the e-mail — try again or share instead", async (writeFiles) => {
      const [file] = await writeFiles([createFile()]);
      await transfer.composeMail(subject, file);
    });
  }

  function printPdf(createPdf: ExportFileFactory, options: PaperOptions): void {
    runTask("Couldn't print — try again or share instead", async (writeFiles) => {
      setHasPaperMismatch(false);
      const needsReminder = Platform.OS === 'android';
      if (needsReminder && !(await system.requestConfirmation(createPaperReminder(options))))
        return;
      const [file] = await writeFiles([createPdf()]);
      const paper = getPaperDimensions(options.paperSize, options.orientation);
      const result = await transfer.printPdf(file, paper);
      if (result.status === 'printed' && result.paper) {
        setHasPaperMismatch(!isSamePaper(result.paper, paper));
      }
    });
  }

  function saveToPhotos(images: ExportFile[]): void {
    runTask("Couldn't save to Photos — try again or share instead", async (writeFiles) => {
      for (const file of await writeFiles(images)) {
        if ((await transfer.saveToPhotos(file)) === 'saved') continue;
        const isConfirmed = await system.requestConfirmation(PHOTO_ACCESS_CONFIRMATION);
        // The app has one page in the system settings, with all of its permissions.
        if (isConfirmed) await cameraPermission.openSettings();
        return;
      }
      showToast(images.length === 1 ? 'Saved to Photos' : `${images.length} pages saved to Photos`);
    });
  }

  return {
    progress,
    canSendMail,
    hasPaperMismatch,
    saveToFiles,
    shareFile,
    mailFile,
    printPdf,
    saveToPhotos,
  };
}
