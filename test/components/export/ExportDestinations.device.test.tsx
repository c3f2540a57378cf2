import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { NativeModules, Platform } from 'react-native';
import { exportFile, renderExportSheet } from '@/test/support/exportActions';
import { buildRoomPlan } from '@/test/support/exportSamples';
import { readPdf } from '@/test/support/readPdf';
import { createAppServices, pressButton, restartApp } from '@/test/support/renderApp';

const SAVE_FAILURE_MESSAGE = "Couldn't save file — try again or share instead";

/** Suspends the next write to the cache store, and returns the function that resumes it. */
function suspendNextWrite({ cacheStore }) {
  let resumeWrite;
  const write = new Promise((resolve) => (resumeWrite = resolve));
  jest.spyOn(cacheStore, 'appendBytes').mockReturnValueOnce(write);
  return resumeWrite;
}

describe('Save to Files', () => {
  it('shows no message on cancellation', async () => {
    const services = await renderExportSheet(buildRoomPlan());
    services.transfer.saveToFiles.mockResolvedValue('cancelled');

    await exportFile('Save to Files', services);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a failure of the picker', async () => {
    const services = await renderExportSheet(buildRoomPlan());
    services.transfer.saveToFiles.mockRejectedValue(new Error('EIO'));

    await exportFile('Save to Files', services);

    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it('sends no partial file when the disk is full', async () => {
    const services = await renderExportSheet(buildRoomPlan());
    jest.spyOn(services.cacheStore, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));

    await exportFile('Save to Files', services);

    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(services.transfer.saveToFiles).not.toHaveBeenCalled();
  });

  it('shows progress while the file is written', async () => {
    suspendNextWrite(await renderExportSheet(buildRoomPlan()));

    await pressButton('Save to Files');

    expect(screen.getByRole('progressbar', { name: 'Export progress' })).toBeOnTheScreen();
  });

  it('opens no picker after the sheet is closed', async () => {
    const services = await renderExportSheet(buildRoomPlan());
    const resumeWrite = suspendNextWrite(services);
    const deleteEntry = jest.spyOn(services.cacheStore, 'deleteEntry');
    await pressButton('Save to Files');

    await pressButton('Close');
    await act(async () => resumeWrite());
    await waitFor(() => expect(deleteEntry).toHaveBeenCalled());

    expect(services.transfer.saveToFiles).not.toHaveBeenCalled();
  });

  it('keeps the temporary file until the next launch', async () => {
    const services = await renderExportSheet(buildRoomPlan());
    await exportFile('Save to Files', services);
    expect(await services.cacheStore.listDirectory('exports')).toHaveLength(1);

    await restartApp(services);

    expect(await services.cacheStore.listDirectory('exports')).toEqual([]);
  });
});

describe('E-mail', () => {
  it('attaches the PDF', async () => {
    const services = await renderExportSheet(buildRoomPlan());

    const mail = await exportFile('E-mail', services);

    expect(mail).toMatchObject({
      destination: 'mail',
      subject: 'Floor plan: Unit 4B',
      fileName: 'Unit 4B.pdf',
    });
    expect(readPdf(mail.bytes).title).toBe('Unit 4B');
  });

  it('is replaced by a hint to use Share when there is no account', async () => {
    const services = createAppServices();
    services.transfer.canSendMail.mockResolvedValue(false);

    await renderExportSheet(buildRoomPlan(), { services });
    await screen.findByRole('button', { name: 'Share', disabled: false });

    expect(
      screen.getByText('No mail account is set up. Use Share to send the file.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'E-mail' })).toBeNull();
  });
});

describe('Print', () => {
  it('names the paper to choose on Android only', async () => {
    const services = await renderExportSheet(buildRoomPlan());

    await exportFile('Print', services);

    const reminder = expect.objectContaining({ title: 'Print on A4 paper' });
    expect(services.system.requestConfirmation.mock.calls).toEqual(
      Platform.OS === 'android' ? [[reminder]] : [],
    );
  });

  it.each([
    ['warns when the printer used Letter', { widthMm: 215.9, heightMm: 279.4 }, 1],
    ['accepts a rounded A4', { widthMm: 209.9, heightMm: 297.04 }, 0],
  ])('%s', async (_, paper, expectedWarningCount) => {
    const services = await renderExportSheet(buildRoomPlan());
    services.transfer.printPdf.mockResolvedValue({ status: 'printed', paper });

    await exportFile('Print', services);

    expect(screen.queryAllByText("The printer's paper wasn't A4")).toHaveLength(
      expectedWarningCount,
    );
  });
});

describe('Photos', () => {
  async function savePhoto(base64) {
    NativeModules.RNSVGSvgViewModule.toDataURL.mockImplementation((_handle, _options, callback) =>
      callback(base64),
    );
    await pressButton('Photos');
    await fireEvent(
      await screen.findByTestId('page-rasterizer', { includeHiddenElements: true }),
      'layout',
    );
  }

  it('saves the rendered page as a PNG', async () => {
    const { transfer } = await renderExportSheet(buildRoomPlan());

    await savePhoto(btoa('pixels'));
    await screen.findByText('Saved to Photos');

    expect(transfer.sentFiles.map(({ fileName, bytes }) => [fileName, strFromU8(bytes)])).toEqual([
      ['Unit 4B.png', 'pixels'],
    ]);
  });

  it('reports a rendering that returns no data', async () => {
    await renderExportSheet(buildRoomPlan());

    await savePhoto(undefined);

    expect(
      await screen.findByText("Couldn't save to Photos — try again or share instead"),
    ).toBeOnTheScreen();
  });

  it('offers the system settings when permission is denied', async () => {
    const { transfer, cameraPermission } = await renderExportSheet(buildRoomPlan());
    transfer.saveToPhotos.mockResolvedValue('denied');
    const openSettings = jest.spyOn(cameraPermission, 'openSettings');

    await savePhoto(btoa('pixels'));

    await waitFor(() => expect(openSettings).toHaveBeenCalled());
  });
});
