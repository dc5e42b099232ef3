import type { ReactNode } from 'react';
import { AppText } from './AppText';

interface RowTextProps {
  title: string;
  subtitle: string;
  isDimmed?: boolean;
}

/** The title and the subtitle of a row. */
export function RowText({ title, subtitle, isDimmed = false }: RowTextProps): ReactNode {
  return (
    <>
      <AppText variant="rowTitle" color={isDimmed ? 'secondary' : 'text'}>
        {title}
      </AppText>
      <AppText variant="secondary" color="secondary">
        {subtitle}
      </AppText>
    </>
  );
}
