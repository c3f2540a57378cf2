import Ionicons from '@expo/vector-icons/Ionicons';
import { waitFor } from '@testing-library/react-native';
import { renderApp } from '@/test/support/renderApp';

it('keeps the splash screen while the icon font is loading', async () => {
  jest.spyOn(Ionicons, 'loadFont').mockReturnValueOnce(new Promise(() => {}));

  const { system } = await renderApp();

  expect(system.hideSplashScreen).not.toHaveBeenCalled();
});

it('hides the splash screen when start-up has finished', async () => {
  const { system } = await renderApp();

  await waitFor(() => expect(system.hideSplashScreen).toHaveBeenCalledTimes(1));
});
