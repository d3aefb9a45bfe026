import { MAX_TRANSFER_MINUTES } from '@bus-ticket-running/rules';
import { z } from 'zod';
import { Id, Instant, NetworkCode, rupiah, typedText, wholeNumber } from '../common.js';

export const RouteCode = typedText(1, 20);
export const FareAmount = rupiah({ max: 1_000_000 });

/** Null turns a setting off. */
export const NetworkSettings = z.object({
  name: typedText(2, 60),
  transferMinutes: wholeNumber(1, MAX_TRANSFER_MINUTES).nullable(),
  dailyCapIdr: rupiah({ min: 1 }).nullable(),
  studentFareIdr: FareAmount.nullable(),
  seniorFareIdr: FareAmount.nullable(),
  freeRidesEarningPerDay: wholeNumber(0, 300),
});

/** A fare from a moment on. No route means the whole network; no amount returns a route to the network's. */
export const Fare = z.object({
  id: Id,
  networkCode: NetworkCode,
  routeCode: z.string().nullable(),
  fareIdr: z.int().nullable(),
  startsAt: Instant,
});

export const Network = z.object({
  id: z.string(),
  code: NetworkCode,
  name: z.string(),
  currency: z.literal('IDR'),
  fareIdr: z.int().nullable().describe('The standard fare now'),
  transferMinutes: z.int().nullable(),
  dailyCapIdr: z.int().nullable(),
  studentFareIdr: z.int().nullable(),
  seniorFareIdr: z.int().nullable(),
  freeRidesEarningPerDay: z.int(),
});

export const Route = z.object({
  id: Id,
  networkCode: NetworkCode,
  code: z.string(),
  name: z.string(),
  color: z.string().nullable().describe('#RRGGBB'),
  inService: z.boolean(),
  fareIdr: z.int().nullable(),
});

const Stop = z.object({
  id: Id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  placeId: Id.describe('Shared by the stops of one interchange'),
});

export const RouteGuide = z.object({
  stops: z.array(Stop),
  routes: z.array(
    Route.extend({
      directions: z
        .array(
          z.object({
            headsign: z.string(),
            stopIds: z.array(Id),
            shape: z.array(z.array(z.number())).nullable().describe('[lat, lng] pairs; null joins the stops'),
          }),
        )
        .describe('Every stop pattern: the longest each way, then the others'),
    }),
  ),
});

export const Validator = z.object({
  id: z.string(),
  networkCode: NetworkCode,
  routeCode: z.string(),
  routeName: z.string(),
  label: z.string().describe('The vehicle or stop'),
  shortCode: z.string(),
  fareIdr: z.int().nullable(),
  qr: z.string(),
  revokedAt: Instant.nullable(),
});
