import type { ReactElement } from 'react';
import { ExportDestinations } from '@/components/export/ExportDestinations';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/contexts/ServicesContext';
import { createCsvFile } from '@/domain/export/csv/createCsvFile';
import { formatTakeoffCsv } from '@/domain/export/csv/formatTakeoffCsv';
import { useOpenPlan } from '@/hooks/useOpenPlan';

export function TakeoffExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const plan = useOpenPlan();
  const { system } = useServices();
  const { name } = plan.project;
  return (
    <Sheet title="Export takeoff" onClose={onClose}>
      <Typography color="secondaryForeground">
        A CSV table for Excel and other spreadsheets. For a PDF page, export the plan and choose
        Takeoff under Include.
      </Typography>
      <ExportDestinations
        mailSubject={`Takeoff: ${name}`}
        source={plan}
        createFile={(source) =>
          createCsvFile(`${name} takeoff`, formatTakeoffCsv(source, system.getDecimalSeparator()))
        }
      />
    </Sheet>
  );
}
