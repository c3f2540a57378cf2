import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { TextField } from '@/components/ui/TextField';

describe('after typing', () => {
  beforeEach(async () => {
    await render(<TextField label="Name" initialText="Hall" />);
    await fireEvent.changeText(screen.getByLabelText('Name'), 'Hallway');
  });

  it('does not write the text back to the native input', () => {
    expect(screen.getByLabelText('Name')).toHaveProp('defaultValue', 'Hall');
  });

  it('restores the text when the font scale changes', async () => {
    const window = { ...Dimensions.get('window'), fontScale: 1.35 };

    await act(() => Dimensions.set({ window, screen: window }));

    expect(screen.getByLabelText('Name')).toHaveProp('defaultValue', 'Hallway');
  });
});

it('announces an error to screen readers', async () => {
  await render(<TextField label="Name" />);

  await screen.rerender(<TextField label="Name" error="Name required" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name required');
});

it('marks its hint as a live region with the prop that Android reads', async () => {
  await render(<TextField label="Length" hint="= 4.200 m" />);

  expect(screen.getByText('= 4.200 m')).toHaveProp('accessibilityLiveRegion', 'polite');
});
