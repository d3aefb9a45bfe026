import { BADGE_MEASURES, REWARD_TYPES } from '@bus-ticket-running/rules';
import { z } from 'zod';
import { Phone } from '../account/schemas.js';
import { blankable, typedText, wholeNumber } from '../common.js';

const MAX_STOCK_CHANGE = 10_000;
export const MAX_CODES_PER_FILE = 10_000;
export const MAX_BADGES = 100;
/** Names of Ionicons. */
export const BADGE_ICONS = [
  'bus',
  'map',
  'compass',
  'walk',
  'stopwatch',
  'flame',
  'medal',
  'trophy',
  'ticket',
  'camera',
  'leaf',
  'star',
];

export const RewardType = z.enum(REWARD_TYPES, 'required');
export const BadgeMeasure = z.enum(BADGE_MEASURES, 'required');
export const CostPoints = wholeNumber(1, 1_000_000);
export const StockChange = wholeNumber(-MAX_STOCK_CHANGE, MAX_STOCK_CHANGE).refine(Boolean, 'number');
export const ShippingAddress = typedText(10, 600);

export const RewardTerms = z.object({
  name: typedText(1, 80),
  costPoints: CostPoints,
  description: blankable(typedText(1, 2000)),
  instructions: blankable(typedText(1, 1000)).describe('How to use the code; shown with it'),
  coverUrl: blankable(typedText(1, 300)).describe('From POST /media'),
  published: z.boolean().optional().describe('A draft unless true'),
});

export const NewReward = RewardTerms.extend({
  type: RewardType,
  stock: wholeNumber(0, MAX_STOCK_CHANGE)
    .default(0)
    .describe('Units of merchandise, or how many codes to make up for a voucher or experience'),
});

export const BadgeInput = z.object({
  name: typedText(1, 40),
  icon: z.enum(BADGE_ICONS, 'required'),
  measure: BadgeMeasure,
  threshold: wholeNumber(1, 1_000_000),
  published: z.boolean().optional().describe('A draft unless true'),
});

/** What a courier needs. It comes out as the `shippingAddress` of a redemption, laid out as a label. */
export const ShippingForm = z
  .object({
    recipient: typedText(1, 80),
    phone: Phone,
    street: typedText(5, 300),
    city: typedText(2, 100),
    postcode: typedText(1, 10).regex(/^\d{5}$/, 'postcode'),
  })
  .transform(({ recipient, phone, street, city, postcode }) => ({
    shippingAddress: [recipient, phone, street, `${city} ${postcode}`].join('\n'),
  }));
