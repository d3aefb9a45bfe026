// Cover art is drawn in a 400 by 200 frame, and cropped towards its middle.

/** A shape that is the same on both sides of `x`. `steps` are [half-width, height] pairs from the ground up. */
export function tower(x, ground, scale, steps) {
  const side = (sign) => steps.map(([half, up]) => `${x + sign * half * scale} ${ground - up * scale}`);
  return `M${[...side(-1), ...side(1).reverse()].join('L')}Z`;
}

/** Storeys that narrow as they rise, as the steps of a `tower`. */
const storeys = (count, { half, shrink, height, eave, lean = 0 }) =>
  Array.from({ length: count }, (_, storey) => {
    const [width, floor] = [half - storey * shrink, storey * height];
    return [
      [width, floor],
      [width, floor + height * 0.4],
      [width + eave, floor + height * 0.4],
      [width + lean, floor + height],
    ];
  }).flat();

/** A stone temple: a plinth, sheer walls, and a roof of steps under a bulb. */
export const CANDI = [
  [30, 0],
  [30, 7],
  [25, 7],
  [25, 14],
  [18, 14],
  [18, 38],
  [22, 38],
  [22, 42],
  ...[0, 1, 2, 3].flatMap((step) => [
    [18 - step * 3.6, 42 + step * 9],
    [18 - step * 3.6, 51 + step * 9],
  ]),
  [3.5, 78],
  [5, 83],
  [2, 88],
  [0, 97],
];
export const MERU = [...storeys(7, { half: 10, shrink: 1.2, height: 12, eave: 13 }), [0, 94]];

export const stupa = (x, ground, scale) =>
  tower(x, ground, scale, [
    [24, 0],
    [24, 5],
    [20, 5],
    [20, 9],
    [17, 10],
    [16, 20],
    [14, 27],
    [10, 32],
    [5, 34],
    [5, 40],
    [2.5, 40],
    [1, 58],
  ]);

/** One half of a split gate: sheer on the inside, stepped on the side that `sign` points to. */
export function gateHalf(x, ground, sign) {
  const steps = storeys(7, { half: 32, shrink: 4.4, height: 13, eave: 4, lean: -2 });
  const outline = steps.map(([out, up]) => `${x + sign * out} ${ground - up}`);
  return `M${x} ${ground}L${outline.join('L')}L${x} ${ground - 102}Z`;
}

export function palm(x, ground, height, lean) {
  const [topX, topY] = [x + lean, ground - height];
  const trunk = `M${x - 2.5} ${ground}Q${x - 2} ${topY + height / 2} ${topX - 1} ${topY}h2Q${x + 1} ${topY + height / 2} ${x + 2.5} ${ground}Z`;
  const fronds = [
    [-28, 12],
    [-27, -4],
    [-14, -17],
    [12, -18],
    [27, -5],
    [28, 12],
    [-14, 20],
    [15, 20],
  ].map(
    ([dx, dy]) =>
      `M${topX} ${topY}q${dx * 0.55} ${dy * 0.5 - 12} ${dx} ${dy}q${-dx * 0.45} ${-dy * 0.5 - 4} ${-dx} ${-dy}Z`,
  );
  return [trunk, ...fronds];
}

export const pine = (x, ground, scale) =>
  tower(x, ground, scale, [
    [1.5, 0],
    [1.5, 6],
    [13, 6],
    [5, 21],
    [10, 21],
    [3, 35],
    [7, 35],
    [0, 52],
  ]);

export const VOLCANO = 'M0 150Q70 140 128 78l9 3 8-5Q190 128 250 132Q290 106 318 104Q356 128 400 136V200H0Z';
export const RIDGES = 'M0 128L52 96L88 116L146 66L196 112L228 98L286 132L340 102L400 130V200H0Z';
export const ISLAND = 'M0 146Q50 138 96 92l12 2Q150 136 220 146H400V200H0Z';
export const HILLS = 'M0 156Q60 132 140 152T290 148T400 152V200H0Z';
export const SEA = 'M0 146H400V200H0Z';
export const SHORE = 'M0 186Q110 172 210 176T400 168V200H0Z';
