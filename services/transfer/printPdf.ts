import { Orientation, printAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { PaperDimensions } from '@/domain/units/paper';
import { PT_PER_MM } from '@/domain/units/units';
import { printPdfUnscaled } from '@/modules/page-printer';
import type { PrintResult } from './TransferService';

function convertPaperSides(sidesPt: number[], isLandscape: boolean): PaperDimensions {
  const shortSideMm = Math.min(...sidesPt) / PT_PER_MM;
  const longSideMm = Math.max(...sidesPt) / PT_PER_MM;
  return isLandscape
    ? { widthMm: longSideMm, heightMm: shortSideMm }
    : { widthMm: shortSideMm, heightMm: longSideMm };
}

/** iOS does not use expo-print, which lets the system fit each page to the printable area. */
export async function printPdf(uri: string, page: PaperDimensions): Promise<PrintResult> {
  const isLandscape = page.widthMm > page.heightMm;

  if (Platform.OS === 'android') {
    const orientation = isLandscape ? Orientation.landscape : Orientation.portrait;
    await printAsync({ uri, orientation });
    return { status: 'dialogOpened' };
  }

  const { isCompleted, paperSidesPt } = await printPdfUnscaled(uri);
  if (!isCompleted) return { status: 'cancelled' };
  const paper = paperSidesPt ? convertPaperSides(paperSidesPt, isLandscape) : null;
  return { status: 'printed', paper };
}
