import { MINUTE_MS } from '@/constants/intervals';
import type { Feature, Status, StatusItem } from '@/lib/domain/models';
import featureFixtures from './fixtures/features.json' with { type: 'json' };
import statusFixtures from './fixtures/statuses.json' with { type: 'json' };

export const FIXTURE_FEATURES = featureFixtures as Feature[];

export function getFixtureFeature(featureId: string): Feature {
  const feature = FIXTURE_FEATURES.find(({ id }) => id === featureId);
  if (!feature) throw new Error(`No fixture feature has the id ${featureId}`);
  return feature;
}

/** The features and statuses that the fake county publishes, with the edits that staff can make. */
export class CountyState {
  features: Feature[] = FIXTURE_FEATURES;
  statuses: StatusItem[];
  version: number;

  /** Status times are stamped once, relative to `getNowMs`. Only `setStatus` changes one. */
  constructor(private readonly getNowMs: () => number) {
    const startMs = getNowMs();
    // A new version at each start makes a running app drop the edits of the previous run.
    this.version = startMs;
    this.statuses = statusFixtures.map(({ ageMinutes, ...item }) => ({
      ...(item as Omit<StatusItem, 'updatedAt'>),
      updatedAt: new Date(startMs - ageMinutes * MINUTE_MS).toISOString(),
    }));
  }

  setStatus(featureId: string, status: Status, reason?: string): void {
    this.removeStatus(featureId);
    const updatedAt = new Date(this.getNowMs()).toISOString();
    this.statuses.push({ featureId, status, reason, updatedAt });
  }

  setAllRampStatuses(status: Status, reason?: string): void {
    for (const { id, type } of this.features) {
      if (type === 'ramp') this.setStatus(id, status, reason);
    }
  }

  removeStatus(featureId: string): void {
    this.statuses = this.statuses.filter((item) => item.featureId !== featureId);
  }

  setFeatures(features: Feature[]): void {
    this.features = features;
    this.version += 1;
  }

  /** Gives every feature `status` in the feature feed. The status feed is unchanged. */
  setFeatureFeedStatuses(status: Status): void {
    const statusUpdatedAt = new Date(this.getNowMs()).toISOString();
    this.setFeatures(this.features.map((feature) => ({ ...feature, status, statusUpdatedAt })));
  }

  removeFeature(featureId: string): void {
    this.setFeatures(this.features.filter(({ id }) => id !== featureId));
  }
}
