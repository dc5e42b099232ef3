import type {
  LocalNotification,
  NotificationService,
  PermissionState,
} from '@/lib/services/services';
import { Emitter } from './emitter';

/** Keeps its schedule in memory, and delivers nothing without permission, as a phone does. */
export class FakeNotificationService implements NotificationService {
  /** The user's answer to the permission prompt. */
  promptResult: PermissionState = 'granted';
  readonly deliveredNotifications: LocalNotification[] = [];
  readonly deliveries = new Emitter<LocalNotification>();
  private readonly taps = new Emitter<string>();
  private readonly timersById = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(public permission: PermissionState = 'granted') {}

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async presentNotification(notification: LocalNotification): Promise<void> {
    if (this.permission !== 'granted') return;
    this.deliveredNotifications.push(notification);
    this.deliveries.emit(notification);
  }

  async scheduleNotification(
    id: string,
    timeMs: number,
    notification: LocalNotification,
  ): Promise<void> {
    clearTimeout(this.timersById.get(id));
    const timer = setTimeout(() => {
      this.timersById.delete(id);
      void this.presentNotification(notification);
    }, timeMs - Date.now());
    this.timersById.set(id, timer);
  }

  async cancelNotification(id: string): Promise<void> {
    clearTimeout(this.timersById.get(id));
    this.timersById.delete(id);
  }

  async getScheduledIds(): Promise<string[]> {
    return [...this.timersById.keys()];
  }

  watchTaps(listener: (path: string) => void): () => void {
    return this.taps.subscribe(listener);
  }

  tapNotification({ path }: LocalNotification): void {
    this.taps.emit(path);
  }
}
