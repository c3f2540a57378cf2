import { render, screen } from '@testing-library/react-native';
import { deviceArService } from '@/services/ar/deviceArService';

jest.mock('@/modules/ar-session', () => ({ ArSessionView: 'ArSessionView' }));

async function renderArView() {
  const handlers = { onFrame: jest.fn(), onError: jest.fn() };
  await render(<deviceArService.ArView ref={null} isRunning {...handlers} />);
  return { ...handlers, nativeProps: screen.root.props };
}

it('unwraps the frame from the native event', async () => {
  const { nativeProps, onFrame } = await renderArView();

  nativeProps.onFrame({ nativeEvent: { timestampMs: 16 } });

  expect(onFrame).toHaveBeenCalledWith({ timestampMs: 16 });
});

it('unwraps the message from a session error', async () => {
  const { nativeProps, onError } = await renderArView();

  nativeProps.onSessionError({ nativeEvent: { message: 'CameraNotAvailableException' } });

  expect(onError).toHaveBeenCalledWith('CameraNotAvailableException');
});
