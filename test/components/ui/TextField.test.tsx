import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from '@/components/ui/TextField';

it('announces an error to screen readers', async () => {
  await render(<TextField label="Name" />);

  await screen.rerender(<TextField label="Name" error="Name required" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name required');
});

it('marks its hint as a live region with the prop that Android reads', async () => {
  await render(<TextField label="Length" hint="= 4.200 m" />);

  expect(screen.getByText('= 4.200 m')).toHaveProp('accessibilityLiveRegion', 'polite');
});
