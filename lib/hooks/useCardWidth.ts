import { useWindowDimensions } from 'react-native';
import { SPACING } from '@/constants/theme';

/** The screen's padding and the card's border, on each side. */
const CARD_INSET = SPACING.lg + 1;

/** Returns the inner width of a full-width card, without waiting for a layout pass. */
export function useCardWidth(): number {
  return useWindowDimensions().width - 2 * CARD_INSET;
}
