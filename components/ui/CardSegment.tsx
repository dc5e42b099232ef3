import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive segments look like one card with dividers. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  return (
    <Card style={[!isFirst && styles.joinedTop, !isLast && styles.joinedBottom]}>{children}</Card>
  );
}

const styles = StyleSheet.create({
  joinedTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
