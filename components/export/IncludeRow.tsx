import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetRow } from '@/components/ui/SheetRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ExportContent } from '@/domain/export/exportOptions';

interface ContentItem {
  key: keyof ExportContent;
  title: string;
  subtitle?: string;
  /** How the row's summary names the item, if it does. */
  summary?: string;
  needsPaper?: boolean;
}

const CONTENT_ITEMS: ContentItem[] = [
  { key: 'dimensions', title: 'Dimensions' },
  { key: 'roomFills', title: 'Room colours', needsPaper: true },
  { key: 'notes', title: 'Notes', subtitle: 'Boxes, markers and key notes', summary: 'notes' },
  {
    key: 'roomSchedule',
    title: 'Room schedule',
    subtitle: 'With saved quick measurements',
    summary: 'schedule',
    needsPaper: true,
  },
  {
    key: 'takeoff',
    title: 'Takeoff',
    subtitle: 'Quantities on their own page',
    summary: 'takeoff',
    needsPaper: true,
  },
];

interface IncludeRowProps {
  content: ExportContent;
  hasPaper: boolean;
  onChange: (content: ExportContent) => void;
}

export function IncludeRow({ content, hasPaper, onChange }: IncludeRowProps): ReactElement {
  const items = CONTENT_ITEMS.filter((item) => hasPaper || !item.needsPaper);
  const summaries = items.flatMap(({ key, summary }) => (content[key] && summary ? [summary] : []));
  return (
    <SheetRow title="Include" value={['Plan', ...summaries].join(', ')}>
      <RowGroup>
        {items.map(({ key, title, subtitle }) => (
          <SwitchRow
            key={key}
            title={title}
            subtitle={subtitle}
            value={content[key]}
            onChange={(isIncluded) => onChange({ ...content, [key]: isIncluded })}
          />
        ))}
      </RowGroup>
    </SheetRow>
  );
}
