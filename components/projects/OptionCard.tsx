import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING, type ColorName } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';

interface OptionCardProps {
  title: string;
  description: string;
  icon: IconName;
  iconColor: ColorName;
  isSelected: boolean;
  onSelect: () => void;
}

export function OptionCard({
  title,
  description,
  icon,
  iconColor,
  isSelected,
  onSelect,
}: OptionCardProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onSelect}
      isLarge
      style={[styles.card, { borderColor: isSelected ? colors.brand : colors.separator }]}
    >
      <View style={styles.icons}>
        <IconTile icon={icon} color={iconColor} />
        {isSelected && <Icon name="checkmark-circle" color="brand" />}
      </View>
      <Typography variant="headline">{title}</Typography>
      <Typography variant="caption">{description}</Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: SPACING.md, borderWidth: 2, borderRadius: RADIUS.control },
  icons: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: SPACING.sm,
  },
});
