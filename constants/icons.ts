import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { SFSymbols4_2 } from 'sf-symbols-typescript';

export interface IconDefinition {
  glyph: keyof typeof MaterialCommunityIcons.glyphMap;
  /** Replaces `glyph` on iOS. Version 4.2 is the symbol set of iOS 16.4, the oldest supported. */
  symbol?: SFSymbols4_2;
}

export const ICONS = {
  // Tabs
  map: { glyph: 'map', symbol: 'map.fill' },
  car: { glyph: 'car', symbol: 'car.fill' },
  waves: { glyph: 'waves', symbol: 'water.waves' },
  camera: { glyph: 'video', symbol: 'video.fill' },
  heart: { glyph: 'heart', symbol: 'heart.fill' },

  // Feature types and amenities
  park: { glyph: 'palm-tree' },
  walk: { glyph: 'walk', symbol: 'figure.walk' },
  lifeguard: { glyph: 'lifebuoy', symbol: 'lifepreserver' },
  restroom: { glyph: 'human-male-female' },
  lighthouse: { glyph: 'lighthouse' },
  parking: { glyph: 'parking', symbol: 'parkingsign' },
  wheelchair: { glyph: 'wheelchair-accessibility', symbol: 'figure.roll' },
  shower: { glyph: 'shower-head', symbol: 'shower.fill' },
  picnic: { glyph: 'table-picnic' },

  // Statuses
  checkCircle: { glyph: 'check-circle', symbol: 'checkmark.circle.fill' },
  checkCircleOutline: { glyph: 'check-circle-outline', symbol: 'checkmark.circle' },
  closeCircle: { glyph: 'close-circle', symbol: 'xmark.circle.fill' },
  cars: { glyph: 'car-multiple', symbol: 'car.2.fill' },
  carOff: { glyph: 'car-off' },
  question: { glyph: 'help-circle-outline', symbol: 'questionmark.circle' },
  alert: { glyph: 'alert-circle-outline', symbol: 'exclamationmark.circle' },
  stale: { glyph: 'clock-alert-outline', symbol: 'clock.badge.exclamationmark' },
  cloudOff: { glyph: 'cloud-off-outline', symbol: 'wifi.slash' },
  wifiOff: { glyph: 'wifi-off', symbol: 'wifi.slash' },

  // Navigation and actions
  chevronLeft: { glyph: 'chevron-left', symbol: 'chevron.left' },
  chevronRight: { glyph: 'chevron-right' },
  chevronUp: { glyph: 'chevron-up' },
  chevronDown: { glyph: 'chevron-down' },
  arrowUp: { glyph: 'arrow-up', symbol: 'arrow.up' },
  arrowDown: { glyph: 'arrow-down', symbol: 'arrow.down' },
  close: { glyph: 'close', symbol: 'xmark' },
  check: { glyph: 'check', symbol: 'checkmark' },
  refresh: { glyph: 'refresh', symbol: 'arrow.clockwise' },
  search: { glyph: 'magnify', symbol: 'magnifyingglass' },
  list: { glyph: 'format-list-bulleted', symbol: 'list.bullet' },
  sort: { glyph: 'swap-vertical', symbol: 'arrow.up.arrow.down' },
  mapOutline: { glyph: 'map-outline', symbol: 'map' },
  pin: { glyph: 'map-marker' },
  location: { glyph: 'navigation-variant', symbol: 'location.fill' },
  locationOff: { glyph: 'map-marker-off-outline', symbol: 'location.slash' },
  coast: { glyph: 'beach', symbol: 'beach.umbrella.fill' },
  directions: { glyph: 'directions', symbol: 'arrow.triangle.turn.up.right.diamond.fill' },
  info: { glyph: 'information-outline', symbol: 'info.circle' },
  share: { glyph: 'share-variant', symbol: 'square.and.arrow.up' },

  // Favourites and settings
  heartOutline: { glyph: 'heart-outline', symbol: 'heart' },
  note: { glyph: 'note-text-outline', symbol: 'note.text' },
  edit: { glyph: 'pencil-outline', symbol: 'pencil' },
  delete: { glyph: 'trash-can-outline', symbol: 'trash' },
  drag: { glyph: 'drag-vertical' },
  bell: { glyph: 'bell-ring', symbol: 'bell.fill' },
  bellOutline: { glyph: 'bell-outline', symbol: 'bell' },
  bellOff: { glyph: 'bell-off-outline', symbol: 'bell.slash' },
  settings: { glyph: 'cog-outline', symbol: 'gearshape' },
  ruler: { glyph: 'ruler', symbol: 'ruler' },
  layers: { glyph: 'layers-outline', symbol: 'square.3.layers.3d' },
  theme: { glyph: 'theme-light-dark', symbol: 'circle.lefthalf.filled' },
  broom: { glyph: 'broom' },
  flag: { glyph: 'flag', symbol: 'flag.fill' },
  shield: { glyph: 'shield-check-outline', symbol: 'checkmark.shield' },
  swim: { glyph: 'swim', symbol: 'figure.open.water.swim' },

  // Player
  play: { glyph: 'play', symbol: 'play.fill' },
  pause: { glyph: 'pause', symbol: 'pause.fill' },
  volumeOn: { glyph: 'volume-high', symbol: 'speaker.wave.2.fill' },
  volumeOff: { glyph: 'volume-off', symbol: 'speaker.slash.fill' },
  expand: { glyph: 'fullscreen', symbol: 'arrow.up.left.and.arrow.down.right' },
  collapse: { glyph: 'fullscreen-exit', symbol: 'arrow.down.right.and.arrow.up.left' },
  cameraOff: { glyph: 'video-off-outline', symbol: 'video.slash' },
  imageOff: { glyph: 'image-off-outline' },

  // Tides and weather
  tideRising: { glyph: 'wave-arrow-up', symbol: 'water.waves.and.arrow.up' },
  tideFalling: { glyph: 'wave-arrow-down', symbol: 'water.waves.and.arrow.down' },
  highTide: { glyph: 'arrow-collapse-up', symbol: 'arrow.up.to.line' },
  lowTide: { glyph: 'arrow-collapse-down', symbol: 'arrow.down.to.line' },
  sunrise: { glyph: 'weather-sunset-up', symbol: 'sunrise' },
  sunset: { glyph: 'weather-sunset-down', symbol: 'sunset' },
  clock: { glyph: 'clock-outline', symbol: 'clock' },
  calendar: { glyph: 'calendar-blank-outline', symbol: 'calendar' },
  wind: { glyph: 'weather-windy', symbol: 'wind' },
  windArrow: { glyph: 'navigation', symbol: 'location.north.fill' },
  raindrop: { glyph: 'water-outline', symbol: 'drop' },
  thermometer: { glyph: 'thermometer', symbol: 'thermometer.medium' },
  clearDay: { glyph: 'weather-sunny', symbol: 'sun.max' },
  clearNight: { glyph: 'weather-night', symbol: 'moon.stars' },
  partlyCloudyDay: { glyph: 'weather-partly-cloudy', symbol: 'cloud.sun' },
  partlyCloudyNight: { glyph: 'weather-night-partly-cloudy', symbol: 'cloud.moon' },
  cloudy: { glyph: 'weather-cloudy', symbol: 'cloud' },
  fog: { glyph: 'weather-fog', symbol: 'cloud.fog' },
  rain: { glyph: 'weather-rainy', symbol: 'cloud.rain' },
  heavyRain: { glyph: 'weather-pouring', symbol: 'cloud.heavyrain' },
  sleet: { glyph: 'weather-snowy-rainy', symbol: 'cloud.sleet' },
  snow: { glyph: 'weather-snowy', symbol: 'cloud.snow' },
  thunder: { glyph: 'weather-lightning-rainy', symbol: 'cloud.bolt.rain' },
} as const satisfies Record<string, IconDefinition>;

export type IconName = keyof typeof ICONS;
