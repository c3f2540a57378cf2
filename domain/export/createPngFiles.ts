import type { Typesetter } from '@/domain/text/typesetter';
import { createFileName } from './createFileName';
import type { ExportFile } from './exportFile';
import type { Page } from './page';
import type { PlanDocument } from './planDocument';

export type PngRenderer = (page: Page, typesetter: Typesetter) => Promise<Uint8Array>;

/** Returns one file for each page. */
export function createPngFiles(
  { plan, pages, typesetter }: PlanDocument,
  renderPng: PngRenderer,
): ExportFile[] {
  const { name } = plan.project;
  return pages.map((page, index) => ({
    fileName: createFileName(pages.length === 1 ? name : `${name} ${index + 1}`, 'png'),
    mimeType: 'image/png',
    writeContents: async (sink) => sink(await renderPng(page, typesetter)),
  }));
}
