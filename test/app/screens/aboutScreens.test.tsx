import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '@/test/support/renderApp';

async function renderPage(name) {
  const services = await renderApp();
  await pressControl('tab', 'Settings');
  await pressButton(name);
  return services;
}

it('explains printing in Help', async () => {
  await renderPage('Help');

  expect(screen.getByRole('heading', { name: 'Print at true scale' })).toBeOnTheScreen();
});

it("links the ARCore notice to Google's privacy policy", async () => {
  const { system } = await renderPage('Privacy');

  await pressButton('Google Privacy Policy');

  expect(system.openUrl).toHaveBeenCalledWith('https://policies.google.com/privacy');
});

it("lists the font's licence in App info", async () => {
  await renderPage(/^App info/);

  expect(screen.getByRole('button', { name: /noto-sans, OFL-1.1/ })).toBeOnTheScreen();
});
