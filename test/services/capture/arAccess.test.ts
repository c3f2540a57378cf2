import { allowInstallPrompt, requestArAccess } from '@/services/capture/arAccess';

function createDevice({
  availability = 'supported',
  installStatus = 'installed',
  permission = 'granted',
} = {}) {
  const ar = {
    ArView: () => null,
    getAvailability: jest.fn().mockResolvedValue(availability),
    requestInstall: jest.fn().mockResolvedValue(installStatus),
  };
  const cameraPermission = {
    getStatus: jest.fn().mockResolvedValue(permission),
    requestAccess: jest.fn().mockResolvedValue('granted'),
    openSettings: jest.fn(),
  };

  async function requestAccess() {
    const access = requestArAccess(ar, cameraPermission);
    await jest.runAllTimersAsync();
    return access;
  }

  return { ar, cameraPermission, requestAccess };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('grants access after the user accepts the camera prompt', async () => {
  expect(await createDevice({ permission: 'undetermined' }).requestAccess()).toBe('granted');
});

it('reports a denied permission without prompting again', async () => {
  expect(await createDevice({ permission: 'denied' }).requestAccess()).toBe('permissionDenied');
});

it('does not ask for the camera on an unsupported device', async () => {
  const device = createDevice({ availability: 'unsupported', permission: 'undetermined' });

  expect(await device.requestAccess()).toBe('unsupported');
  expect(device.cameraPermission.requestAccess).not.toHaveBeenCalled();
});

it('retries while the availability is unknown', async () => {
  const device = createDevice();
  device.ar.getAvailability.mockResolvedValueOnce('unknown').mockResolvedValueOnce('unknown');

  expect(await device.requestAccess()).toBe('granted');
});

it('times out when the availability stays unknown', async () => {
  expect(await createDevice({ availability: 'unknown' }).requestAccess()).toBe('checkFailed');
});

it('times out when the availability check never resolves', async () => {
  const device = createDevice();
  device.ar.getAvailability.mockReturnValue(new Promise(() => {}));

  expect(await device.requestAccess()).toBe('checkFailed');
});

it('reads the result of a requested install without a second prompt', async () => {
  const device = createDevice({ availability: 'installRequired' });
  device.ar.requestInstall.mockResolvedValueOnce('installRequested');
  await device.requestAccess();

  expect(await device.requestAccess()).toBe('granted');
  expect(device.ar.requestInstall.mock.calls).toEqual([[true], [false]]);
});

it('does not repeat a declined install prompt', async () => {
  const device = createDevice({ availability: 'installRequired', installStatus: 'declined' });
  await device.requestAccess();

  expect(await device.requestAccess()).toBe('installRequired');
  expect(device.ar.requestInstall).toHaveBeenCalledTimes(1);
});

it('repeats a declined install prompt after allowInstallPrompt', async () => {
  const device = createDevice({ availability: 'installRequired', installStatus: 'declined' });
  await device.requestAccess();

  allowInstallPrompt(device.ar);
  await device.requestAccess();

  expect(device.ar.requestInstall.mock.calls).toEqual([[true], [true]]);
});
