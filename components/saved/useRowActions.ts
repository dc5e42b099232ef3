import type { AccessibilityProps } from 'react-native';
import type { Favourite } from '@/lib/domain/favourites';
import { useFavouriteOrder } from '@/lib/hooks/useFavouriteOrder';
import { deleteWithUndo, writeOrOfferRetry } from './favouriteActions';

type ActionProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;

/** Returns the props that let a screen reader move or delete `favourite` from its row. */
export function useRowActions(favourite: Favourite): ActionProps {
  const { canMoveUp, canMoveDown, moveByOffset } = useFavouriteOrder(favourite);
  const actions = [
    canMoveUp && { name: 'moveUp', label: 'Move up', write: () => moveByOffset(-1) },
    canMoveDown && { name: 'moveDown', label: 'Move down', write: () => moveByOffset(1) },
    { name: 'delete', label: 'Delete from Saved', write: () => deleteWithUndo(favourite) },
  ].filter((action) => action !== false);

  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction({ nativeEvent }) {
      const action = actions.find(({ name }) => name === nativeEvent.actionName);
      if (action) void writeOrOfferRetry(action.write);
    },
  };
}
