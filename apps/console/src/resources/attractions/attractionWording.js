import { AttractionScene } from '@bus-ticket-running/contract';
import { CITY_NAMES, counted, idr, nameOfCode, t, wording } from '../../kit/index.js';

export const CATEGORY_NAMES = wording.explore.categories;
export const WEEKDAY_NAMES = wording.explore.weekdays;
export const SCENE_NAMES = Object.fromEntries(
  AttractionScene.options.map((scene) => [scene, nameOfCode(scene)]),
);

export const describeKind = ({ category, city }) => `${CATEGORY_NAMES[category]} · ${CITY_NAMES[city]}`;

export const describePrices = (priceIdr, pricePoints) =>
  [priceIdr && idr(priceIdr), pricePoints && counted(pricePoints, 'point')]
    .filter(Boolean)
    .join(t('attractions.or'));
