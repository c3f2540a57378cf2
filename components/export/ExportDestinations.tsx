import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/theme';
import type { ExportFile } from '@/domain/export/exportFile';
import type { PaperOptions } from '@/domain/export/exportOptions';
import { useExportDestinations } from '@/hooks/export/useExportDestinations';
import { DestinationTile } from './DestinationTile';

interface ExportDestinationsProps<Source> {
  /** The data that the files are created from. Null disables every destination. */
  source: Source | null;
  /** Called for Save to Files, E-mail and Share. */
  createFile: (source: Source) => ExportFile;
  mailSubject: string;
  /** Adds Print. */
  printJob?: PaperOptions & { createPdf: (source: Source) => ExportFile };
  /** Adds Photos. */
  createImages?: (source: Source) => ExportFile[];
}

export function ExportDestinations<Source extends object>({
  source,
  createFile,
  mailSubject,
  printJob,
  createImages,
}: ExportDestinationsProps<Source>): ReactElement {
  const destinations = useExportDestinations();
  const { progress, canSendMail, hasPaperMismatch } = destinations;
  const isBusy = progress !== null;
  const areTilesDisabled = !source || isBusy;
  return (
    <View style={styles.container}>
      {hasPaperMismatch && printJob && (
        <Notice
          severity="warning"
          title={`The printer's paper wasn't ${printJob.paperSize}`}
          message={`Part of the page may be cut off. Check the scale bar with a ruler, or print again on ${printJob.paperSize}.`}
        />
      )}
      <View style={styles.tiles}>
        {printJob && (
          <DestinationTile
            label="Print"
            icon="print"
            color="purple"
            isDisabled={areTilesDisabled}
            onPress={() =>
              source && destinations.printPdf(() => printJob.createPdf(source), printJob)
            }
          />
        )}
        {createImages && (
          <DestinationTile
            label="Photos"
            icon="image"
            color="orange"
            isDisabled={areTilesDisabled}
            onPress={() => source && destinations.saveToPhotos(createImages(source))}
          />
        )}
        {canSendMail && (
          <DestinationTile
            label="E-mail"
            icon="mail"
            color="statusOk"
            isDisabled={areTilesDisabled}
            onPress={() => source && destinations.mailFile(() => createFile(source), mailSubject)}
          />
        )}
        <DestinationTile
          label="Share"
          icon="share"
          color="brand"
          isDisabled={areTilesDisabled}
          onPress={() => source && destinations.shareFile(() => createFile(source))}
        />
      </View>
      {canSendMail === false && (
        <Typography variant="caption" isCentered>
          No mail account is set up. Use Share to send the file.
        </Typography>
      )}
      <View>
        <Button
          label="Save to Files"
          isDisabled={!source}
          isBusy={isBusy}
          onPress={() => source && destinations.saveToFiles(() => createFile(source))}
        />
        {isBusy && (
          <View style={styles.progress}>
            <ProgressBar label="Export progress" progress={progress} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Positioned in the gap above the button, so that the sheet keeps its height.
  progress: { position: 'absolute', top: -SPACING.md, left: 0, right: 0 },
});
