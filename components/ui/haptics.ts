import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const IMPACT_STYLES = { light: ImpactFeedbackStyle.Light, medium: ImpactFeedbackStyle.Medium };

export type HapticStrength = keyof typeof IMPACT_STYLES;

export function playHaptic(strength: HapticStrength): void {
  void impactAsync(IMPACT_STYLES[strength]);
}
