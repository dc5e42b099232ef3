import type { ReactNode } from 'react';
import type { IconName } from '@/constants/icons';
import { joinLabelParts } from '@/lib/domain/text';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { Icon } from './Icon';
import { RowLayout } from './RowLayout';
import { RowText } from './RowText';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'label' | 'children'> {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Defaults to a chevron. Pass null for none. */
  trailing?: ReactNode;
}

/** A tappable row with an icon tile, a title and a subtitle. */
export function ListRow({
  icon,
  title,
  subtitle,
  trailing,
  ...touchableProps
}: ListRowProps): ReactNode {
  const chevron = useIsLargeText() ? null : <Icon name="chevronRight" color="secondary" />;
  return (
    <Touchable label={joinLabelParts(title, subtitle)} {...touchableProps}>
      <RowLayout icon={icon} trailing={trailing === undefined ? chevron : trailing}>
        <RowText title={title} subtitle={subtitle} />
      </RowLayout>
    </Touchable>
  );
}
