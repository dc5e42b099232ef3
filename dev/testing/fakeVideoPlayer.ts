import { EventEmitter } from 'node:events';
import { SECOND_MS } from '@/constants/intervals';
import type { AudioMixingMode, VideoPlayerStatus } from 'expo-video';

export interface FakeVideoSource {
  uri: string;
  contentType?: string;
}

/** The part of expo-video's player that the app uses. It loads until a test calls `setStatus`. */
export class FakeVideoPlayer {
  status: VideoPlayerStatus = 'loading';
  playing = false;
  muted = false;
  audioMixingMode: AudioMixingMode = 'doNotMix';
  currentTime = 0;
  private isPlayRequested = false;
  private timeUpdateTimer?: ReturnType<typeof setInterval>;
  private readonly events = new EventEmitter();

  constructor(readonly source: FakeVideoSource) {}

  /** As on Android, `timeUpdate` is emitted whether or not the time advances. */
  set timeUpdateEventInterval(intervalSeconds: number) {
    clearInterval(this.timeUpdateTimer);
    this.timeUpdateTimer = setInterval(() => {
      if (this.playing) this.currentTime += intervalSeconds;
      this.events.emit('timeUpdate', { currentTime: this.currentTime });
    }, intervalSeconds * SECOND_MS);
  }

  addListener(eventName: string, listener: (payload: unknown) => void): { remove(): void } {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  play(): void {
    this.isPlayRequested = true;
    this.updatePlaying();
  }

  pause(): void {
    this.isPlayRequested = false;
    this.updatePlaying();
  }

  release(): void {
    clearInterval(this.timeUpdateTimer);
  }

  setStatus(status: VideoPlayerStatus): void {
    this.status = status;
    this.events.emit('statusChange', { status });
    this.updatePlaying();
  }

  endStream(): void {
    this.pause();
    this.events.emit('playToEnd');
  }

  private updatePlaying(): void {
    const isPlaying = this.isPlayRequested && this.status === 'readyToPlay';
    if (isPlaying === this.playing) return;
    // A phone delivers the event asynchronously, so listeners read the new property value.
    this.playing = isPlaying;
    this.events.emit('playingChange', { isPlaying });
  }
}
