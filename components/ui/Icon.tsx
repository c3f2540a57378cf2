import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorName } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  sizePt?: number;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({
  name,
  color = 'secondaryForeground',
  sizePt = 22,
}: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return <Ionicons aria-hidden name={name} size={sizePt} color={colors[color]} />;
}
