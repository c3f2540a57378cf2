import type { ReactElement } from 'react';
import type { ChoiceProps } from './choices';
import { Section } from './Section';
import { SegmentedControl } from './SegmentedControl';

/** A SegmentedControl with a visible label. */
export function SegmentedField<Value>(props: ChoiceProps<Value> & { label: string }): ReactElement {
  return (
    <Section title={props.label}>
      <SegmentedControl {...props} />
    </Section>
  );
}
