import { screen } from '@testing-library/react-native';
import { buildPlan } from '@/dev/samples/buildPlan';
import { captureRoom, renderCapture } from '@/test/support/captureActions';
import { pressButton, renderEditor, typeText } from '@/test/support/renderApp';
import { appendCapturedRooms } from '@/test/support/samplePlans';

const PROMPT_TITLE = 'Make it more accurate';

describe('after a capture', () => {
  beforeEach(async () => captureRoom(await renderCapture()));

  it('opens the length of the longest wall', async () => {
    await pressButton('Type its length');

    expect(screen.getByDisplayValue('4.000 m')).toBeOnTheScreen();
  });

  it('disappears once the length is typed', async () => {
    await pressButton('Type its length');
    await typeText('Length', '4.05');
    await pressButton('Set length');

    expect(screen.queryByText(PROMPT_TITLE, { includeHiddenElements: true })).toBeNull();
  });

  it('can be dismissed', async () => {
    await pressButton('Not now');

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});

it('is not shown for rooms that were captured before the project was opened', async () => {
  await renderEditor(appendCapturedRooms(buildPlan([])));

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});
