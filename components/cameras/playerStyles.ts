import { StyleSheet } from 'react-native';
import { PLAYER_BACKGROUND } from '@/constants/theme';

export const playerStyles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: PLAYER_BACKGROUND },
});
