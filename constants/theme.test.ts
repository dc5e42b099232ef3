import { OVERLAYS, PALETTES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'bar', 'card', 'raised'];
const FILLS = ['accent', 'open', 'closed', 'tideClosed', 'full', 'unknown'];
const TEXT_COLORS = ['text', 'secondary', 'water', ...FILLS];
const TOKEN_PAIRS = [
  ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
  ...FILLS.map((fill) => ['onAccent', fill]),
];

const parseChannels = (hexColor) => hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio. */
function getContrast(firstChannels, secondChannels) {
  const luminances = [firstChannels, secondChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the formula rejects #777777 on white, which is 4.48:1', () => {
  expect(getContrast(parseChannels('#777777'), [1, 1, 1])).toBeCloseTo(4.48, 2);
});

describe.each(Object.entries(PALETTES))('the %s theme', (_name, palette) => {
  test('every text colour reaches 4.5:1 on each surface and fill', () => {
    const failingPairs = TOKEN_PAIRS.filter(
      (tokens) =>
        getContrast(...tokens.map((token) => parseChannels(palette[token]))) < MIN_TEXT_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  });

  test('text on the scrim reaches 4.5:1 over a white pixel', () => {
    const [red, green, blue, alpha] = parseChannels(OVERLAYS.scrim);
    const backdrop = [red, green, blue].map((value) => value * alpha + 1 - alpha);
    expect(getContrast(parseChannels(palette.onScrim), backdrop)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
