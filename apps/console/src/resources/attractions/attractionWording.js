import { AttractionScene } from '@bus-ticket-running/contract';
import { messages } from '@bus-ticket-running/text';
import { asLabel, CITY_NAMES, counted, idr } from '../../kit/index.js';

export const CATEGORY_NAMES = messages.en.explore.categories;
export const WEEKDAY_NAMES = messages.en.explore.weekdays;
export const SCENE_NAMES = Object.fromEntries(
  AttractionScene.options.map((scene) => [scene, asLabel(scene)]),
);

export const describeKind = ({ category, city }) => `${CATEGORY_NAMES[category]} · ${CITY_NAMES[city]}`;

export const describePrices = (priceIdr, pricePoints) =>
  [priceIdr && idr(priceIdr), pricePoints && counted(pricePoints, 'point')].filter(Boolean).join(' or ');
