import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { joinLabelParts } from '@/lib/domain/text';
import { usePalette } from '@/lib/hooks/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  icon?: IconName;
  count?: number;
  /** `checkbox` for a filter, `radio` for one choice of several, `button` for an action. */
  role: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
}

/** A round control that turns amber when it is selected. */
export function Chip({
  title,
  icon,
  count,
  isSelected,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const palette = usePalette();
  const contentColor = isSelected ? 'onAccent' : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: palette.accent, borderColor: palette.accent }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <Touchable
      label={joinLabelParts(title, count?.toString())}
      aria-checked={isSelected}
      style={[styles.chip, colorStyle, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText color={contentColor} weight="500">
        {title}
      </AppText>
      {count !== undefined && (
        <View style={[styles.count, { backgroundColor: palette.raised }]}>
          <AppText variant="caption" isNumeric>
            {count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    // A fully round corner would cut into a title that wraps.
    borderRadius: RADII.sheet,
  },
  count: { paddingHorizontal: 7, paddingVertical: 1, borderRadius: RADII.round },
});
