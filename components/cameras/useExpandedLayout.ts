import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

interface ExpandedLayout {
  isExpanded: boolean;
  toggleExpanded(): void;
}

/**
 * Follows the window's orientation until the first `toggleExpanded` call, which locks the screen's
 * orientation and so also works under the system's rotation lock.
 */
export function useExpandedLayout(): ExpandedLayout {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const [isExpandedOverride, setIsExpandedOverride] = useState<boolean>();
  const isExpanded = isExpandedOverride ?? width > height;

  function toggleExpanded(): void {
    setIsExpandedOverride(!isExpanded);
    navigation.setOptions({ orientation: isExpanded ? 'portrait_up' : 'landscape' });
  }

  return { isExpanded, toggleExpanded };
}
