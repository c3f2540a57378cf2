import { screen } from '@testing-library/react-native';

/** Returns the accessible names of the Projects tab's rows, without `Open `. */
export function getRowDescriptions(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Open .*,/ })
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).slice('Open '.length));
}

export function getRowNames(): string[] {
  return getRowDescriptions().map((description) => description.split(',')[0]);
}
