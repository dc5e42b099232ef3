import { array, assert, constantFrom, property } from 'fast-check';
import { INITIAL_PLAYBACK_STATE, type PlaybackAction, reducePlayback } from './playback';

const PLAYER_EVENTS = ['progress', 'stall', 'interrupt', 'fail'] as const;
const stateArbitrary = array(
  constantFrom<PlaybackAction>(...PLAYER_EVENTS, 'connect', 'pause', 'refresh', 'suspend'),
).map((actions) => actions.reduce(reducePlayback, INITIAL_PLAYBACK_STATE));

test('a suspended stream has no frame and is not live', () => {
  assert(
    property(stateArbitrary, (state) => {
      expect(reducePlayback(state, 'suspend')).toMatchObject({
        hasFrame: false,
        status: expect.stringMatching(/connecting|paused/),
      });
    }),
  );
});

test('a late player event does not clear a failure', () => {
  assert(
    property(stateArbitrary, constantFrom(...PLAYER_EVENTS), (state, event) => {
      expect(reducePlayback(reducePlayback(state, 'fail'), event).status).toBe('failed');
    }),
  );
});
