import { useCallback } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { ImageSource } from '@/domain/export/page';
import { layoutReport, type Report } from '@/domain/export/report/layoutReport';
import { useAsyncResult, type AsyncResult } from '@/hooks/useAsyncResult';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { getPhotoPath } from '@/services/projects/projectPaths';
import { listStoredPhotos } from '@/services/projects/projectPhotos';
import { useAppSelector } from '@/store/hooks';

interface CheckedReport extends Report {
  /** The numbers of the listed notes that refer to a photo with no file. */
  incompleteNoteNumbers: number[];
}

/** Lays out the report of the notes that the list shows. */
export function useReport(): AsyncResult<CheckedReport> {
  const plan = useOpenPlan();
  const query = useAppSelector((state) => state.noteList);
  const { loadFont, documentStore } = useServices();

  const loadReport = useCallback(async (): Promise<CheckedReport> => {
    const projectId = plan.project.id;
    function getPhotoSource(photoFileName: string): ImageSource {
      const path = getPhotoPath(projectId, photoFileName);
      return {
        getUri: () => documentStore.getUri(path),
        loadJpeg: () => documentStore.readBytes(path),
      };
    }
    const report = await layoutReport({
      ...query,
      plan,
      date: new Date(),
      loadFont,
      getPhotoSource,
    });
    const storedFileNames = await listStoredPhotos(documentStore, projectId);
    const incompleteNoteNumbers = report.notes
      .filter((note) => note.photoFileNames.some((fileName) => !storedFileNames.has(fileName)))
      .map((note) => note.noteNumber);
    return { ...report, incompleteNoteNumbers };
  }, [plan, query, loadFont, documentStore]);
  return useAsyncResult(loadReport);
}
