import { type ReactNode, useRef } from 'react';
import {
  AccessibilityInfo,
  type LayoutRectangle,
  type ScrollView,
  useWindowDimensions,
} from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import type { Town } from '@/lib/domain/towns';
import { saveSettings } from '@/lib/stores/settingsStore';

interface TownSelectorProps {
  towns: readonly Town[];
  selectedTown: Town;
}

/** Keeps part of the adjacent chips visible at large text. */
const MAX_CHIP_WIDTH_FRACTION = 0.75;

/** One chip for each town, with the selected one centred. */
export function TownSelector({ towns, selectedTown }: TownSelectorProps): ReactNode {
  const scrollerRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const chipStyle = { maxWidth: MAX_CHIP_WIDTH_FRACTION * windowWidth };

  const centerChip = async ({ x, width }: LayoutRectangle): Promise<void> => {
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    const offsetX = Math.max(0, x - (windowWidth - width) / 2);
    scrollerRef.current?.scrollTo({ x: offsetX, animated: !isMotionReduced });
  };

  return (
    <ChipScroller ref={scrollerRef} role="radiogroup" aria-label="Forecast town">
      {towns.map(({ name }) => {
        const isSelected = name === selectedTown.name;
        return (
          <Chip
            key={name}
            role="radio"
            title={name}
            icon={isSelected ? 'pin' : undefined}
            isSelected={isSelected}
            style={chipStyle}
            onPress={() => void saveSettings({ weatherTown: name })}
            // Fires on mount, and on selection because the icon resizes the chip.
            onLayout={({ nativeEvent }) => isSelected && void centerChip(nativeEvent.layout)}
          />
        );
      })}
    </ChipScroller>
  );
}
