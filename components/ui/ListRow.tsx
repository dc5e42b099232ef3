import type { ReactNode } from 'react';
import type { IconName } from '@/constants/icons';
import { joinLabelParts } from '@/lib/domain/text';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowLayout } from './RowLayout';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'label' | 'children'> {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Defaults to the title and the subtitle. */
  label?: string;
  /** Defaults to a chevron. Pass null for none. */
  trailing?: ReactNode;
}

/** A tappable row with an icon tile, a title and a subtitle. */
export function ListRow({
  icon,
  title,
  subtitle,
  label = joinLabelParts(title, subtitle),
  trailing,
  ...touchableProps
}: ListRowProps): ReactNode {
  const chevron = useIsLargeText() ? null : <Icon name="chevronRight" color="secondary" />;
  return (
    <Touchable label={label} {...touchableProps}>
      <RowLayout icon={icon} trailing={trailing === undefined ? chevron : trailing}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="secondary" color="secondary">
          {subtitle}
        </AppText>
      </RowLayout>
    </Touchable>
  );
}
