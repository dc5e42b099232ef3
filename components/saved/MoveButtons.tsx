import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SectionCaption } from '@/components/ui/SectionCaption';
import type { Favourite } from '@/lib/domain/favourites';
import { useFavouriteOrder } from '@/lib/hooks/useFavouriteOrder';

interface MoveButtonsProps {
  favourite: Favourite;
  /** Receives each move's write, which resolves to whether it succeeded. */
  onWrite(write: Promise<boolean>): void;
}

/** Reorders `favourite` without a drag. Absent when it is the only favourite. */
export function MoveButtons({ favourite, onWrite }: MoveButtonsProps): ReactNode {
  const { positionText, canMoveUp, canMoveDown, moveByOffset } = useFavouriteOrder(favourite);
  if (!canMoveUp && !canMoveDown) return null;
  return (
    <View>
      <SectionCaption title="Order in Saved" detail={positionText} />
      <ButtonRow>
        <Button
          icon="arrowUp"
          title="Move up"
          disabled={!canMoveUp}
          onPress={() => onWrite(moveByOffset(-1))}
        />
        <Button
          icon="arrowDown"
          title="Move down"
          disabled={!canMoveDown}
          onPress={() => onWrite(moveByOffset(1))}
        />
      </ButtonRow>
    </View>
  );
}
