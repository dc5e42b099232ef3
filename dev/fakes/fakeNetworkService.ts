import type { FetchFunction } from '@/lib/feeds/fetchJson';
import type { NetworkService } from '@/lib/services/services';
import { Emitter } from './emitter';

export class FakeNetworkService implements NetworkService {
  private readonly changes = new Emitter<boolean>();

  constructor(private isConnected: boolean = true) {}

  watchConnection(listener: (isConnected: boolean) => void): () => void {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }

  /** Makes `fetchFunction` fail while there is no connection, as airplane mode does. */
  wrapFetch(fetchFunction: FetchFunction): FetchFunction {
    return (url, init) =>
      this.isConnected
        ? fetchFunction(url, init)
        : Promise.reject(new TypeError('Network request failed'));
  }
}
