import { Camera, type PermissionResponse } from 'expo-camera';
import { createDeviceCameraPermission } from '@/services/camera/createDeviceCameraPermission';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

function setSystemResponse(response: { granted: boolean; canAskAgain: boolean }) {
  const { getCameraPermissionsAsync, requestCameraPermissionsAsync } = jest.mocked(Camera);
  getCameraPermissionsAsync.mockResolvedValue(response as PermissionResponse);
  requestCameraPermissionsAsync.mockResolvedValue(response as PermissionResponse);
}

it.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])('reports $expected for granted $granted, canAskAgain $canAskAgain', async (testCase) => {
  setSystemResponse(testCase);

  expect(await createDeviceCameraPermission().getStatus()).toBe(testCase.expected);
});

it('reports denied after a denial, although Android could prompt again', async () => {
  const permission = createDeviceCameraPermission();
  setSystemResponse({ granted: false, canAskAgain: true });

  await permission.requestAccess();

  expect(await permission.getStatus()).toBe('denied');
});

it('reports a grant made in Settings after a denial', async () => {
  const permission = createDeviceCameraPermission();
  setSystemResponse({ granted: false, canAskAgain: false });
  await permission.requestAccess();

  setSystemResponse({ granted: true, canAskAgain: true });

  expect(await permission.getStatus()).toBe('granted');
});
