import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/theme';
import type { ExportFile } from '@/domain/export/exportFile';
import {
  useExportDestinations,
  type ExportFileFactory,
  type PrintJob,
} from '@/hooks/export/useExportDestinations';
import { DestinationTile } from './DestinationTile';

interface ExportDestinationsProps {
  /** Called for Save to Files, E-mail and Share. */
  createFile: ExportFileFactory;
  mailSubject: string;
  /** Adds Print. */
  printJob?: PrintJob;
  /** Adds Photos. */
  createImages?: () => ExportFile[];
  isDisabled?: boolean;
}

export function ExportDestinations({
  createFile,
  mailSubject,
  printJob,
  createImages,
  isDisabled = false,
}: ExportDestinationsProps): ReactElement {
  const destinations = useExportDestinations();
  const { progress, canSendMail, hasPaperMismatch } = destinations;
  const isBusy = progress !== null;
  const areTilesDisabled = isDisabled || isBusy;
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
            onPress={() => destinations.printPdf(printJob)}
          />
        )}
        {createImages && (
          <DestinationTile
            label="Photos"
            icon="image"
            color="orange"
            isDisabled={areTilesDisabled}
            onPress={() => destinations.saveToPhotos(createImages())}
          />
        )}
        {canSendMail && (
          <DestinationTile
            label="E-mail"
            icon="mail"
            color="statusOk"
            isDisabled={areTilesDisabled}
            onPress={() => destinations.mailFile(createFile, mailSubject)}
          />
        )}
        <DestinationTile
          label="Share"
          icon="share"
          color="brand"
          isDisabled={areTilesDisabled}
          onPress={() => destinations.shareFile(createFile)}
        />
      </View>
      {canSendMail === false && (
        <Typography variant="caption" color="secondaryForeground" isCentered>
          No mail account is set up. Use Share to send the file.
        </Typography>
      )}
      <View>
        <Button
          label="Save to Files"
          isDisabled={isDisabled}
          isBusy={isBusy}
          onPress={() => destinations.saveToFiles(createFile)}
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
