import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Alert, Appearance } from 'react-native';
import { createDeviceSystemService } from '@/services/system/createDeviceSystemService';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const system = createDeviceSystemService();

function openConfirmation() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  const result = system.requestConfirmation({
    title: 'Delete project?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { result, buttons, options };
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation closed with %s as %s', async (label, expected) => {
  const { result, buttons } = openConfirmation();

  buttons.find((button) => button.text === label).onPress();

  expect(await result).toBe(expected);
});

it('resolves a confirmation dismissed with Back as false', async () => {
  const { result, options } = openConfirmation();

  options.onDismiss();

  expect(await result).toBe(false);
});

it('holds a second wake lock after the first is released', () => {
  const heldTags = new Set();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void heldTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void heldTags.delete(tag));
  const releaseFirstLock = system.keepScreenAwake();
  system.keepScreenAwake();

  releaseFirstLock();

  expect(heldTags.size).toBe(1);
});

it('removes the color scheme override for the system appearance', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  system.setAppearance('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

it.each([
  [',', ','],
  ['٫', '.'],
  [null, '.'],
])('maps the decimal separator %p to %p', (decimalSeparator, expected) => {
  jest.mocked(getLocales).mockReturnValue([{ decimalSeparator }] as never);

  expect(system.getDecimalSeparator()).toBe(expected);
});
