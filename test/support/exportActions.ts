import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderEditor } from './renderApp';

export async function renderExportSheet(plan, options = {}) {
  const services = await renderEditor(plan, options);
  await pressButton('Export');
  return services;
}

/** Presses a destination, waits for the export to end, and returns the last file sent. */
export async function exportFile(destinationName, { transfer }) {
  await pressButton(destinationName);
  await waitFor(() => expect(screen.queryByLabelText('Export progress')).toBeNull());
  return transfer.sentFiles.at(-1);
}
