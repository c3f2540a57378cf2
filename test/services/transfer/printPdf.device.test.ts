import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printPdfUnscaled } from '@/modules/page-printer';
import { printPdf } from '@/services/transfer/printPdf';

jest.mock('@/modules/page-printer');
jest.mock('expo-print', () => ({
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  printAsync: jest.fn(),
}));

const uri = 'file:///mock/cache/plan.pdf';
const A4_PORTRAIT = { widthMm: 210, heightMm: 297 };
const A4_LANDSCAPE = { widthMm: 297, heightMm: 210 };

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it.each([
    { page: A4_PORTRAIT, widthMm: 215.9, heightMm: 279.4 },
    { page: A4_LANDSCAPE, widthMm: 279.4, heightMm: 215.9 },
  ])('reports Letter paper as $widthMm × $heightMm', async ({ page, widthMm, heightMm }) => {
    const paperSidesPt = [612, 792];
    jest.mocked(printPdfUnscaled).mockResolvedValue({ isCompleted: true, paperSidesPt });

    expect(await printPdf(uri, page)).toEqual({
      status: 'printed',
      paper: { widthMm: expect.closeTo(widthMm), heightMm: expect.closeTo(heightMm) },
    });
  });

  it('reports null when the system names no paper', async () => {
    jest.mocked(printPdfUnscaled).mockResolvedValue({ isCompleted: true });

    expect(await printPdf(uri, A4_PORTRAIT)).toEqual({ status: 'printed', paper: null });
  });

  it('resolves on cancellation', async () => {
    jest.mocked(printPdfUnscaled).mockResolvedValue({ isCompleted: false });

    expect(await printPdf(uri, A4_PORTRAIT)).toEqual({ status: 'cancelled' });
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it.each([
    { page: A4_PORTRAIT, orientation: 'portrait' },
    { page: A4_LANDSCAPE, orientation: 'landscape' },
  ])('requests $orientation paper', async ({ page, orientation }) => {
    await printPdf(uri, page);

    expect(printAsync).toHaveBeenLastCalledWith({ uri, orientation });
  });

  it('reports only that the dialog opened', async () => {
    expect(await printPdf(uri, A4_PORTRAIT)).toEqual({ status: 'dialogOpened' });
  });
});
