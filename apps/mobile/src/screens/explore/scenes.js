import {
  CANDI,
  gateHalf,
  HILLS,
  ISLAND,
  MERU,
  palm,
  pine,
  RIDGES,
  SEA,
  SHORE,
  stupa,
  tower,
  VOLCANO,
} from '../../components/art/shapes';

const box = (x, y, width, height) => `M${x} ${y}h${width}v${height}h${-width}Z`;

/** A straight bar between two points. */
function beam([x1, y1], [x2, y2], width) {
  const reach = width / 2 / Math.hypot(x2 - x1, y2 - y1);
  const [dx, dy] = [(y2 - y1) * reach, (x1 - x2) * reach];
  return `M${x1 + dx} ${y1 + dy}L${x2 + dx} ${y2 + dy}L${x2 - dx} ${y2 - dy}L${x1 - dx} ${y1 - dy}Z`;
}

/** An open Javanese hall: posts under a roof that is shallow at the eaves and steep at the crown. */
const pavilion = (x, ground, scale) => [
  box(x - 62 * scale, ground - 5 * scale, 124 * scale, 12 * scale),
  ...[-52, -26, -9, 9, 26, 52].map((out) =>
    box(x + (out - 1.5) * scale, ground - 28 * scale, 3 * scale, 24 * scale),
  ),
  tower(x, ground - 27 * scale, scale, [
    [70, 0],
    [66, 3],
    [27, 19],
    [13, 46],
    [16, 52],
    [9, 48],
    [0, 48],
  ]),
];

function bigWheel(x, y, radius, ground) {
  const rim = Array.from({ length: 12 }, (_, step) => [
    x + radius * Math.cos((step * Math.PI) / 6),
    y + radius * Math.sin((step * Math.PI) / 6),
  ]);
  return [
    rim.map((point, step) => beam(point, rim[(step + 1) % 12], 2.5)).join(''),
    rim.map((point) => beam([x, y], point, 1.2)).join(''),
    rim.map(([atX, atY]) => `M${atX - 6} ${atY + 2}h12v4a6 6 0 0 1 -12 0Z`).join(''),
    beam([x, y], [x - 26, ground], 4),
    beam([x, y], [x + 26, ground], 4),
  ];
}

const tent = (x, ground, scale) =>
  tower(x, ground, scale, [
    [22, 0],
    [21, 16],
    [26, 16],
    [9, 28],
    [1, 40],
    [0, 50],
  ]);

const SLIDES = [
  tower(150, 76, 1, [
    [24, 0],
    [9, 10],
    [0, 22],
  ]),
  box(133, 76, 3, 104),
  box(164, 76, 3, 104),
  box(130, 92, 40, 5),
  box(130, 130, 40, 4),
  'M168 91C215 91 205 128 240 132S270 168 318 170v8C262 178 272 144 238 140S208 99 168 99Z',
  'M132 129C96 129 104 168 62 174v8C112 176 102 137 132 137Z',
  box(236, 138, 3, 42),
];

const FORT = [
  'M92 182V140H168V112L200 94L232 112V140H308V182H212V152a12 12 0 0 0 -24 0V182Z',
  ...[104, 120, 136, 152, 240, 256, 272, 288].map((x) => box(x, 134, 8, 7)),
  ...[88, 312].map((x) =>
    tower(x, 184, 1, [
      [14, 0],
      [10, 58],
      [14, 58],
      [0, 74],
    ]),
  ),
  'M199 96V62h20l-5 6l5 6h-18V96Z',
];

const elephant = (x, ground) =>
  `M${x} ${ground}v-22q-9 -12 -3 -28q8 -14 30 -12q10 0 17 -3q16 -6 22 8q3 10 2 22q0 12 8 14l-2 5q-12 -2 -14 -18q-5 3 -11 0l-1 34h-10l-2 -20q-12 3 -23 -1l-3 21Z`;
const bird = (x, y, span) =>
  `M${x} ${y}q${-span / 2} ${-span * 0.8} ${-span} ${-span / 3}q${span / 2} ${-span / 8} ${span} ${span * 0.6}q${span / 2} ${-span * 0.73} ${span} ${-span * 0.6}q${-span / 2} ${-span * 0.47} ${-span} ${span / 3}Z`;
const boat = (x, y) => [
  `M${x - 22} ${y - 6}q22 4 44 0q-6 8 -14 8h-16q-8 0 -14 -8Z`,
  `M${x - 8} ${y - 7}l2 -40l24 36Z`,
];

const terrace = (y, swing) =>
  `M0 ${y}Q90 ${y - swing} 190 ${y + 4}T400 ${y - swing / 2}v2.5Q295 ${y + swing + 13} 190 ${y + 6.5}T0 ${y + 2}Z`;

/** For each `AttractionScene`: the sun, the far, middle and near land, and any `water` over the middle. */
export const SCENES = {
  stupas: {
    sun: { cx: 262, cy: 84, r: 28 },
    land: [
      [VOLCANO],
      [HILLS, stupa(72, 160, 0.7), stupa(332, 158, 0.7)],
      [SHORE, stupa(200, 180, 2.1), stupa(118, 182, 1.1), stupa(282, 180, 1.1)],
    ],
  },
  spires: {
    sun: { cx: 250, cy: 88, r: 32 },
    land: [
      [VOLCANO],
      [HILLS, tower(78, 160, 0.5, CANDI), tower(324, 156, 0.5, CANDI)],
      [SHORE, tower(200, 180, 1.4, CANDI), tower(132, 182, 0.9, CANDI), tower(268, 180, 0.9, CANDI)],
    ],
  },
  pavilion: {
    sun: { cx: 268, cy: 88, r: 26 },
    land: [
      [VOLCANO],
      [HILLS],
      [SHORE, ...pavilion(200, 174, 1.35), ...palm(62, 184, 78, 8), ...palm(346, 176, 64, -8)],
    ],
  },
  gate: {
    sun: { cx: 200, cy: 104, r: 30 },
    land: [
      [RIDGES],
      [HILLS],
      [
        SHORE,
        gateHalf(186, 180, -1),
        gateHalf(214, 180, 1),
        ...palm(92, 182, 66, 8),
        ...palm(322, 178, 80, -8),
      ],
    ],
  },
  fort: {
    sun: { cx: 276, cy: 88, r: 28 },
    land: [[VOLCANO], [HILLS], [SHORE, ...FORT, ...palm(44, 186, 76, 8)]],
  },
  shrines: {
    sun: { cx: 272, cy: 112, r: 34 },
    land: [
      [ISLAND],
      [SEA],
      [
        SHORE,
        'M120 182Q128 156 150 152H250Q274 158 284 182Z',
        tower(196, 154, 1.15, MERU),
        tower(240, 156, 0.65, MERU),
        tower(156, 156, 0.5, MERU),
      ],
    ],
  },
  cliff: {
    sun: { cx: 276, cy: 118, r: 34 },
    land: [
      ['M0 104H226l10 14l6 28H0Z'],
      [SEA],
      [
        'M0 92Q90 82 186 96l6 22l-8 20l14 24l8 38H0Z',
        ...palm(60, 92, 44, 6),
        pine(150, 94, 0.7),
        bird(250, 62, 9),
        bird(282, 50, 6),
      ],
    ],
  },
  volcano: {
    sun: { cx: 286, cy: 92, r: 28 },
    land: [
      [
        'M30 160Q130 130 188 52l12 5l14 -7Q272 130 380 160V200H30Z',
        'M0 140Q40 120 64 118Q100 140 140 160H0Z',
      ],
      [HILLS],
      [SHORE, pine(48, 186, 1), pine(76, 182, 0.7), pine(348, 176, 1.1)],
    ],
  },
  forest: {
    sun: { cx: 214, cy: 88, r: 28 },
    land: [
      [RIDGES],
      [HILLS, ...[24, 112, 176, 252, 300, 384].map((x) => pine(x, 158, 1.1))],
      [SHORE, pine(62, 186, 2.5), pine(138, 182, 1.8), pine(278, 180, 2), pine(342, 178, 2.7)],
    ],
  },
  terraces: {
    sun: { cx: 250, cy: 72, r: 26 },
    land: [
      [VOLCANO],
      ['M0 124Q90 104 190 126T400 116V200H0Z'],
      [SHORE, ...palm(318, 176, 84, -10), ...palm(352, 176, 60, 6), ...pavilion(110, 178, 0.45)],
    ],
    water: [terrace(134, 18), terrace(146, 15), terrace(158, 12)],
  },
  waterfall: {
    sun: { cx: 250, cy: 48, r: 22 },
    land: [
      ['M0 76Q120 60 200 72T400 66V200H0Z'],
      ['M0 58Q100 52 176 70l-8 96H232l-8 -96Q320 50 400 62V200H0Z'],
      [
        'M0 150Q70 150 130 186Q200 196 270 184Q330 150 400 146V200H0Z',
        ...palm(66, 164, 70, 12),
        ...palm(338, 160, 62, -10),
      ],
    ],
    water: ['M183 71h34l9 95h-52Z', 'M196 71h8l3 95h-14Z', 'M130 174a70 12 0 1 0 140 0a70 12 0 1 0 -140 0Z'],
  },
  slides: {
    sun: { cx: 262, cy: 80, r: 30 },
    land: [[RIDGES], [HILLS], [SHORE, ...SLIDES, ...palm(350, 176, 80, -8)]],
  },
  wheel: {
    sun: { cx: 200, cy: 100, r: 30 },
    land: [
      [VOLCANO],
      [HILLS],
      [SHORE, ...bigWheel(200, 100, 56, 182), tent(96, 182, 1.1), tent(304, 178, 1.3)],
    ],
  },
  wildlife: {
    sun: { cx: 212, cy: 104, r: 40 },
    land: [
      [RIDGES],
      [HILLS],
      [
        SHORE,
        elephant(166, 178),
        ...palm(84, 184, 88, 10),
        ...palm(322, 178, 70, -8),
        bird(262, 58, 10),
        bird(150, 52, 7),
        bird(288, 44, 6),
      ],
    ],
  },
  birds: {
    sun: { cx: 200, cy: 104, r: 40 },
    land: [
      [RIDGES],
      [HILLS],
      [
        SHORE,
        ...palm(70, 186, 96, 14),
        ...palm(108, 182, 58, 8),
        ...palm(332, 178, 84, -12),
        bird(200, 104, 26),
        bird(154, 66, 13),
        bird(254, 72, 16),
        bird(268, 116, 9),
      ],
    ],
  },
  beach: {
    sun: { cx: 206, cy: 124, r: 36 },
    land: [
      ['M270 146l22 -30l40 -10l68 -14V146Z'],
      [SEA],
      [SHORE, ...palm(70, 186, 100, 22), ...palm(104, 182, 64, 16), ...boat(252, 160)],
    ],
    water: [box(180, 152, 52, 1.5), box(188, 159, 36, 1.5), box(196, 166, 20, 1.5)],
  },
};
