import type { ReactElement } from 'react';
import { ListRow, type RowLabelProps } from '@/components/ui/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/hooks/useShowToast';

/** Opens url in the system browser. */
export function LinkRow({ url, ...labelProps }: RowLabelProps & { url: string }): ReactElement {
  const { system } = useServices();
  const showToast = useShowToast();
  return (
    <ListRow
      {...labelProps}
      onPress={() => system.openUrl(url).catch(() => showToast(`Couldn't open ${url}`))}
    />
  );
}
