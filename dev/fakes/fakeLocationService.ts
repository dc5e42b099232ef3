import type { Coordinates } from '@/lib/domain/models';
import type { LocationAccess, LocationService } from '@/lib/services/services';
import { Emitter } from './emitter';

/** On land, 1.0 mi southwest of the Flagler Ave ramp. */
const DEFAULT_POSITION: Coordinates = { lat: 29.0326, lon: -80.9097 };

/** `noFix` is a granted permission for which no position ever arrives. */
export type FakeLocationState = LocationAccess | 'noFix';

export class FakeLocationService implements LocationService {
  access: LocationAccess;
  /** The user's answer to the permission prompt. */
  promptResult: LocationAccess = 'granted';
  private position?: Coordinates;
  private readonly positions = new Emitter<Coordinates>();

  constructor(state: FakeLocationState = 'granted') {
    this.access = state === 'noFix' ? 'granted' : state;
    this.position = state === 'noFix' ? undefined : DEFAULT_POSITION;
  }

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestAccess(): Promise<LocationAccess> {
    if (this.access === 'undetermined') this.access = this.promptResult;
    return this.access;
  }

  watchPosition(listener: (position: Coordinates) => void): () => void {
    if (this.position) listener(this.position);
    return this.positions.subscribe(listener);
  }

  setPosition(position: Coordinates): void {
    this.position = position;
    this.positions.emit(position);
  }
}
