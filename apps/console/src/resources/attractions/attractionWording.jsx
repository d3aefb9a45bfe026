import { AttractionScene } from '@bus-ticket-running/contract';
import { formatDay, messages } from '@bus-ticket-running/text';
import { asLabel, counted, idr, Pill } from '../../kit/index.js';

export const CITY_NAMES = messages.en.common.cities;
export const CATEGORY_NAMES = messages.en.explore.categories;
export const WEEKDAY_NAMES = messages.en.explore.weekdays;
export const SCENE_NAMES = Object.fromEntries(
  AttractionScene.options.map((scene) => [scene, asLabel(scene)]),
);

export const day = (date) => formatDay(date, 'en');
export const people = (qty) => `${qty} ${qty === 1 ? 'person' : 'people'}`;
export const describeKind = ({ category, city }) => `${CATEGORY_NAMES[category]} · ${CITY_NAMES[city]}`;

export const describePrices = (priceIdr, pricePoints) =>
  [priceIdr && idr(priceIdr), pricePoints && counted(pricePoints, 'point')].filter(Boolean).join(' or ');

export const PublishedPill = ({ published }) => (
  <Pill tone={published ? 'good' : 'plain'}>{published ? 'Published' : 'Draft'}</Pill>
);
