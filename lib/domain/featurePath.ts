/** Returns the route of a feature's detail screen. */
export function getFeaturePath(featureId: string): `/feature/${string}` {
  return `/feature/${encodeURIComponent(featureId)}`;
}
