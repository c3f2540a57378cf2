import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CompactTextScale } from '@/components/ui/CompactTextScale';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { createPlanFile } from '@/domain/export/createPlanFile';
import { createPngFiles } from '@/domain/export/createPngFiles';
import {
  EXPORT_FORMATS,
  getDefaultExportOptions,
  type ExportOptions,
} from '@/domain/export/exportOptions';
import { usePlanDocument } from '@/hooks/export/usePlanDocument';
import { usePngRenderer } from '@/hooks/export/usePngRenderer';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { useSettings } from '@/hooks/useSettings';
import { ExportDestinations } from './ExportDestinations';
import { ExportOptionRows } from './ExportOptionRows';
import { MissingCharactersNotice } from './MissingCharactersNotice';
import { PageFitNotice } from './PageFitNotice';
import { PagePreview } from './PagePreview';
import { PageRasterizer } from './PageRasterizer';

const FORMAT_CHOICES = EXPORT_FORMATS.map((format) => ({
  value: format,
  label: format.toUpperCase(),
}));

function PlanExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const plan = useOpenPlan();
  const { settings, changeSettings } = useSettings();
  const [options, setOptions] = useState(() => getDefaultExportOptions(plan));
  const [isTilingAccepted, setIsTilingAccepted] = useState(false);
  const { request: pngRequest, renderPng } = usePngRenderer();

  const format = settings.lastExportFormat;
  const hasPaper = format !== 'dxf';
  const { status, value: document } = usePlanDocument(plan, options, hasPaper);
  const fitAlternatives = isTilingAccepted || status !== 'ready' ? null : document?.fitAlternatives;

  function changeOptions(changes: Partial<ExportOptions>): void {
    setOptions({ ...options, ...changes });
    if (changes.scaleDenominator || changes.paperSize || changes.orientation) {
      setIsTilingAccepted(false);
    }
  }

  const footer = (
    <CompactTextScale>
      <ExportDestinations
        mailSubject={`Floor plan: ${plan.project.name}`}
        source={status === 'ready' && !fitAlternatives ? document : null}
        createFile={(source) => createPlanFile(source, format)}
        printJob={
          hasPaper
            ? { ...options, createPdf: (source) => createPlanFile(source, 'pdf') }
            : undefined
        }
        createImages={hasPaper ? (source) => createPngFiles(source, renderPng) : undefined}
      />
    </CompactTextScale>
  );

  return (
    <Sheet title="Export" footer={footer} onClose={onClose}>
      {status !== 'failed' && !fitAlternatives && (
        <View>
          {pngRequest && <PageRasterizer request={pngRequest} />}
          <PagePreview document={document} isLoading={status === 'loading'} />
        </View>
      )}
      {status === 'failed' && (
        <Notice severity="error" title="Couldn't prepare the drawing">
          <Button label="Try again" isCompact onPress={() => changeOptions({})} />
        </Notice>
      )}
      {document && fitAlternatives && (
        <PageFitNotice
          alternatives={fitAlternatives}
          tileCount={document.pages.filter((page) => page.viewport).length}
          onChange={changeOptions}
          onAcceptTiling={() => setIsTilingAccepted(true)}
        />
      )}
      {document && hasPaper && (
        <MissingCharactersNotice characters={document.typesetter.missingCharacters} />
      )}
      <View>
        <SegmentedControl
          label="Format"
          choices={FORMAT_CHOICES}
          value={format}
          onChange={(lastExportFormat) => changeSettings({ lastExportFormat })}
        />
        <ExportOptionRows
          project={plan.project}
          options={options}
          hasPaper={hasPaper}
          onChange={changeOptions}
        />
      </View>
    </Sheet>
  );
}

export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { rooms, dimensions, notes, quickMeasurements } = useOpenPlan();
  if ([rooms, dimensions, notes, quickMeasurements].every((records) => records.length === 0)) {
    return (
      <Sheet title="Export" onClose={onClose}>
        <EmptyState
          icon="document-outline"
          title="Nothing to export yet"
          message="Add a room first."
        />
      </Sheet>
    );
  }
  return <PlanExportSheet onClose={onClose} />;
}
