/** `refreshing` is the read of the camera list that precedes a retry. */
export type PlaybackStatus =
  'connecting' | 'live' | 'buffering' | 'paused' | 'failed' | 'refreshing';

export interface PlaybackState {
  status: PlaybackStatus;
  /** Identifies one load of the stream. Each load has its own player and starts at the live edge. */
  connectionId: number;
  /** True once the current connection has rendered video. */
  hasFrame: boolean;
  /** False for an `interrupt`: the system also pauses a player when the app enters the background. */
  isPausedByUser: boolean;
}

export type PlaybackAction =
  'connect' | 'progress' | 'stall' | 'pause' | 'interrupt' | 'fail' | 'refresh' | 'suspend';

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  status: 'connecting',
  connectionId: 0,
  hasFrame: false,
  isPausedByUser: false,
};

/** `suspend` records the release of the player. Only a user's pause persists across it. */
export function reducePlayback(state: PlaybackState, action: PlaybackAction): PlaybackState {
  const { status, connectionId } = state;
  const isActive = status === 'connecting' || status === 'live' || status === 'buffering';

  switch (action) {
    case 'connect':
      return { ...INITIAL_PLAYBACK_STATE, connectionId: connectionId + 1 };
    case 'progress':
      return isActive && status !== 'live' ? { ...state, status: 'live', hasFrame: true } : state;
    case 'stall':
      return status === 'live' ? { ...state, status: 'buffering' } : state;
    case 'pause':
      return isActive ? { ...state, status: 'paused', isPausedByUser: true } : state;
    case 'interrupt':
      return isActive ? { ...state, status: 'paused' } : state;
    case 'fail':
      return { ...INITIAL_PLAYBACK_STATE, status: 'failed', connectionId };
    case 'refresh':
      return { ...INITIAL_PLAYBACK_STATE, status: 'refreshing', connectionId };
    case 'suspend':
      return state.isPausedByUser
        ? { ...state, hasFrame: false }
        : reducePlayback(state, 'connect');
  }
}
