import { FEATURE_TYPES } from '@/constants/featureTypes';
import type { IconName } from '@/constants/icons';
import type { ColorToken } from '@/constants/theme';
import type { FeatureType, Status } from './models';
import { isRestricted, type StatusReport } from './statusReport';

export interface MarkerAppearance {
  icon: IconName;
  iconColor: ColorToken;
  fillColor: ColorToken;
  ringColor: ColorToken;
  /** A corner glyph, for a status that `icon` does not express. */
  badge?: { icon: IconName; color: ColorToken };
}

const RAMP_ICONS: Record<Status, IconName> = {
  open: 'car',
  closed: 'carOff',
  full: 'cars',
  tideClosed: 'waves',
  unknown: 'question',
};

function buildOutline(icon: IconName, color: ColorToken): MarkerAppearance {
  return { icon, iconColor: color, fillColor: 'card', ringColor: color };
}

/** Like `StatusBadge`, it draws a restricted or unknown status as an outline, never as a fill. */
export function getMarkerAppearance(type: FeatureType, report: StatusReport): MarkerAppearance {
  const { status } = report;
  const typeIcon = FEATURE_TYPES[type].icon;
  if (isRestricted(report)) {
    return { ...buildOutline(typeIcon, 'open'), badge: { icon: 'alert', color: 'open' } };
  }
  if (type === 'ramp') {
    const icon = RAMP_ICONS[status];
    if (status === 'unknown') return buildOutline(icon, status);
    return { icon, iconColor: 'onAccent', fillColor: status, ringColor: 'onScrim' };
  }
  const outline = buildOutline(typeIcon, 'text');
  if (status === 'unknown') return outline;
  return { ...outline, badge: { icon: status === 'open' ? 'check' : 'close', color: status } };
}
