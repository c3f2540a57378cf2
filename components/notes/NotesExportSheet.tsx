import { useState, type ReactElement } from 'react';
import { ExportDestinations } from '@/components/export/ExportDestinations';
import { MissingCharactersNotice } from '@/components/export/MissingCharactersNotice';
import { PagePreview } from '@/components/export/PagePreview';
import type { Choice } from '@/components/ui/choices';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/contexts/ServicesContext';
import { createCsvFile } from '@/domain/export/csv/createCsvFile';
import { formatNotesCsv } from '@/domain/export/csv/formatNotesCsv';
import type { ExportFile } from '@/domain/export/exportFile';
import { createPdfFile } from '@/domain/export/writers/pdf/createPdfFile';
import { formatNoteFilter } from '@/domain/plan/notes/noteFilter';
import { listNoteGroups, type NoteGroup } from '@/domain/plan/notes/noteGroups';
import { useReport } from '@/hooks/notes/useReport';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { useAppSelector } from '@/store/hooks';

type NotesFormat = 'pdf' | 'csv';

const FORMAT_CHOICES: Choice<NotesFormat>[] = [
  { value: 'pdf', label: 'PDF report' },
  { value: 'csv', label: 'CSV table' },
];

function ReportExport(): ReactElement {
  const { name, paperSize, orientation } = useOpenPlan().project;
  const { status, value: report } = useReport();
  if (status === 'failed') {
    return (
      <Notice
        severity="error"
        title="Couldn't prepare the report"
        message="Close this sheet and try again."
      />
    );
  }

  return (
    <>
      <PagePreview document={report} isLoading={status === 'loading'} />
      {report && <MissingCharactersNotice characters={report.typesetter.missingCharacters} />}
      {report && report.incompleteNoteNumbers.length > 0 && (
        <Notice
          severity="warning"
          title="Some photos aren't on this device"
          message={`The report leaves them out of these notes: ${report.incompleteNoteNumbers.join(', ')}`}
        />
      )}
      <ExportDestinations
        mailSubject={`Site report: ${name}`}
        source={status === 'ready' ? report : null}
        createFile={createPdfFile}
        printJob={{ paperSize, orientation, createPdf: createPdfFile }}
      />
    </>
  );
}

function CsvExport(): ReactElement {
  const { filter, grouping } = useAppSelector((state) => state.noteList);
  const plan = useOpenPlan();
  const { system } = useServices();

  function createFile(groups: NoteGroup[]): ExportFile {
    const entries = groups.flatMap((group) => group.entries);
    return createCsvFile(
      `${plan.project.name} notes`,
      formatNotesCsv(entries, system.getDecimalSeparator()),
    );
  }

  return (
    <>
      <Typography color="secondaryForeground">
        One row for each note, for Excel and other spreadsheets. Photos are not included.
      </Typography>
      <ExportDestinations
        mailSubject={`Notes: ${plan.project.name}`}
        source={listNoteGroups(plan, filter, grouping)}
        createFile={createFile}
      />
    </>
  );
}

export function NotesExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const filter = useAppSelector((state) => state.noteList.filter);
  const [format, setFormat] = useState<NotesFormat>('pdf');
  return (
    <Sheet title="Export notes" subtitle={formatNoteFilter(filter)} onClose={onClose}>
      <SegmentedControl
        label="Format"
        choices={FORMAT_CHOICES}
        value={format}
        onChange={setFormat}
      />
      {format === 'pdf' ? <ReportExport /> : <CsvExport />}
    </Sheet>
  );
}
