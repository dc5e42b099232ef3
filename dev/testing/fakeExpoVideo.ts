import { useEffect, useMemo } from 'react';
import { FakeVideoPlayer, type FakeVideoSource } from './fakeVideoPlayer';

// Replaces expo-video in Jest, where its native module is missing.

export { View as VideoView } from 'react-native';

/** The players that are not released, oldest first. */
export const activePlayers = new Set<FakeVideoPlayer>();

/** Returns the active player, and throws unless there is exactly one. */
export function getActivePlayer(): FakeVideoPlayer {
  const [player, ...otherPlayers] = activePlayers;
  if (!player || otherPlayers.length > 0) {
    throw new Error(`Expected 1 active player, found ${activePlayers.size}`);
  }
  return player;
}

export function useVideoPlayer({ uri, contentType }: FakeVideoSource): FakeVideoPlayer {
  const player = useMemo(() => new FakeVideoPlayer({ uri, contentType }), [uri, contentType]);
  useEffect(() => {
    activePlayers.add(player);
    return () => {
      activePlayers.delete(player);
      player.release();
    };
  }, [player]);
  return player;
}
