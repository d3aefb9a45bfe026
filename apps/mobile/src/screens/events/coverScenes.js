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

/** For each city: the sun, and the shapes of the far, middle and near land. */
export const SCENES = {
  jogja: [
    {
      sun: { cx: 268, cy: 104, r: 34 },
      land: [
        [VOLCANO],
        [HILLS],
        [SHORE, tower(300, 178, 1.15, CANDI), tower(242, 180, 0.7, CANDI), tower(358, 176, 0.7, CANDI)],
      ],
    },
    {
      sun: { cx: 214, cy: 98, r: 28 },
      land: [[VOLCANO], [HILLS], [SHORE, stupa(318, 178, 1.7), stupa(246, 180, 0.95), stupa(382, 174, 0.95)]],
    },
  ],
  bali: [
    {
      sun: { cx: 290, cy: 112, r: 30 },
      land: [
        [ISLAND],
        [SEA],
        [SHORE, gateHalf(277, 180, -1), gateHalf(303, 180, 1), ...palm(372, 176, 74, -8)],
      ],
    },
    {
      sun: { cx: 222, cy: 116, r: 36 },
      land: [
        [ISLAND],
        [SEA],
        [SHORE, tower(306, 178, 1.15, MERU), tower(356, 176, 0.7, MERU), ...palm(176, 180, 56, 10)],
      ],
    },
  ],
  other: [
    {
      sun: { cx: 262, cy: 90, r: 30 },
      land: [[RIDGES], [HILLS], [SHORE, pine(300, 178, 1.1), pine(334, 176, 1.6), pine(368, 174, 1.2)]],
    },
  ],
};
