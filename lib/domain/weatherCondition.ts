import type { IconName } from '@/constants/icons';

export interface WeatherCondition {
  /** Absent for an unrecognised symbol. */
  text?: string;
  icon: IconName;
  isOvercast: boolean;
  /** Ranks the kinds of precipitation, up to thunder. 0 for dry weather. */
  severity: number;
}

interface ConditionRule extends Omit<WeatherCondition, 'isOvercast'> {
  pattern: RegExp;
  /** The night variant. Only a condition in which the sky is visible has one. */
  night?: Pick<WeatherCondition, 'text' | 'icon'>;
}

/** The first match applies. */
const CONDITION_RULES: ConditionRule[] = [
  { pattern: /thunder/, text: 'Thunder', icon: 'thunder', severity: 6 },
  { pattern: /snow/, text: 'Snow', icon: 'snow', severity: 5 },
  { pattern: /sleet/, text: 'Sleet', icon: 'sleet', severity: 4 },
  { pattern: /^heavyrain/, text: 'Heavy rain', icon: 'heavyRain', severity: 3 },
  { pattern: /^rain/, text: 'Rain', icon: 'rain', severity: 2 },
  { pattern: /^lightrain/, text: 'Light rain', icon: 'rain', severity: 1 },
  { pattern: /^fog/, text: 'Fog', icon: 'fog', severity: 0 },
  { pattern: /^cloudy/, text: 'Cloudy', icon: 'cloudy', severity: 0 },
  {
    pattern: /^partlycloudy/,
    text: 'Partly cloudy',
    icon: 'partlyCloudyDay',
    severity: 0,
    night: { icon: 'partlyCloudyNight' },
  },
  {
    pattern: /^fair/,
    text: 'Mostly sunny',
    icon: 'clearDay',
    severity: 0,
    night: { text: 'Mostly clear', icon: 'clearNight' },
  },
  {
    pattern: /^clearsky/,
    text: 'Sunny',
    icon: 'clearDay',
    severity: 0,
    night: { text: 'Clear', icon: 'clearNight' },
  },
];

const UNKNOWN_CONDITION: WeatherCondition = { icon: 'thermometer', isOvercast: false, severity: 0 };

/** Parses a MET Norway symbol code. `isNight` overrides the code's own day or night suffix. */
export function parseWeatherSymbol(
  symbol: string,
  isNight: boolean = /_night$/i.test(symbol),
): WeatherCondition {
  const rule = CONDITION_RULES.find(({ pattern }) => pattern.test(symbol.toLowerCase()));
  if (!rule) return UNKNOWN_CONDITION;
  const { text, icon, severity, night } = rule;
  return { text, icon, severity, isOvercast: night === undefined, ...(isNight && night) };
}
