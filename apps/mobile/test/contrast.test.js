import { colors, fades, inks, tints } from '../src/styles/colors';

function channelsOf(color) {
  if (color.startsWith('rgba')) return color.match(/[\d.]+/g).map(Number);
  return [...color.match(/\w\w/g).map((pair) => parseInt(pair, 16)), 1];
}

/** Layers from the bottom up, as the one colour that they make. */
const flatten = (layers) =>
  layers
    .map(channelsOf)
    .reduce((under, over) =>
      [0, 1, 2].map((channel) => over[channel] * over[3] + under[channel] * (1 - over[3])),
    );

function luminanceOf(layers) {
  const [red, green, blue] = flatten(layers)
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(ink, ground) {
  const [darker, lighter] = [luminanceOf([...ground, ink]), luminanceOf(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const PAGES = ['page', 'panel', 'card'];
const INKS_ON_DARK = Object.keys(inks).filter((tone) => !tone.startsWith('onAccent'));

const textPairs = [
  ['onAccent', 'a toast', [inks.plain]],
  ...INKS_ON_DARK.flatMap((tone) => [...PAGES, 'control'].map((ground) => [tone, ground, [colors[ground]]])),
  ...Object.keys(tints).flatMap((tint) =>
    PAGES.flatMap((ground) =>
      [tint, 'plain'].map((tone) => [tone, `${tint} tint on ${ground}`, [colors[ground], tints[tint]]]),
    ),
  ),
  ...['onAccent', 'onAccentSoft'].flatMap((tone) => fades.accent.map((gold) => [tone, gold, [gold]])),
];

test('the measure gives the known figures', () => {
  expect(contrastOf(colors.print, [colors.paper])).toBeCloseTo(21);
  expect(contrastOf('#767676', [colors.paper])).toBeCloseTo(4.54);
});

test.each(textPairs)('%s text on %s reaches 4.5:1', (tone, _name, ground) => {
  expect(contrastOf(inks[tone], ground)).toBeGreaterThanOrEqual(4.5);
});

test.each(PAGES)("a field's edge reaches 3:1 on %s", (ground) => {
  expect(contrastOf(colors.fieldEdge, [colors[ground]])).toBeGreaterThanOrEqual(3);
});
