import { parseWeatherSymbol } from './weatherCondition';

test.each([
  ['lightssleetshowersandthunder_day', 'Thunder', 'thunder'],
  ['cloudy', 'Cloudy', 'cloudy'],
  ['partlycloudy_night', 'Partly cloudy', 'partlyCloudyNight'],
  ['ClearSky_Night', 'Clear', 'clearNight'],
  ['fair_polartwilight', 'Mostly sunny', 'clearDay'],
  ['heavyrainshowers_day', 'Heavy rain', 'heavyRain'],
  ['lightrain', 'Light rain', 'rain'],
])('"%s" reads "%s" with the %s icon', (symbol, text, icon) => {
  expect(parseWeatherSymbol(symbol)).toMatchObject({ text, icon });
});

test('an unknown symbol has a neutral icon and no description', () => {
  expect(parseWeatherSymbol('xyz')).toEqual({
    icon: 'thermometer',
    isOvercast: false,
    severity: 0,
  });
});

test('only full cloud, fog and precipitation are overcast', () => {
  const symbols = ['clearsky_day', 'fair_night', 'partlycloudy_day', 'cloudy', 'fog', 'rain'];
  expect(symbols.filter((symbol) => parseWeatherSymbol(symbol).isOvercast)).toEqual([
    'cloudy',
    'fog',
    'rain',
  ]);
});
