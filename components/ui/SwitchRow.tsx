import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useAppTheme } from '@/contexts/ThemeContext';
import { ListRow, type RowLabelProps } from './ListRow';

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...labelProps}
      accessory={
        <Switch
          aria-label={labelProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.controlBorder, true: colors.brandFill }}
          thumbColor={colors.onFill}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
