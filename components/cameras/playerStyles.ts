import { StyleSheet } from 'react-native';

export const playerStyles = StyleSheet.create({
  /** Black in both themes, to match the letterboxing of the native video view. */
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'black' },
});
