import { BEST_DISTANCES_M, MAX_RUN_FIXES } from '@bus-ticket-running/rules';
import { z } from 'zod';
import { City, TimeZone } from '../account/schemas.js';
import { Id, Instant, InstantInput, typedText } from '../common.js';

const RUN_VISIBILITIES = ['public', 'followers', 'private'];
export const MAX_RUN_TITLE = 80;
export const MAX_RUN_FILE_BYTES = 32 * 1024 * 1024;
export const MAX_FIXES_PER_DAY = 30 * MAX_RUN_FIXES;
const MAX_PACKED_LENGTH = 40 * MAX_RUN_FIXES;

export const RunTitle = typedText(1, MAX_RUN_TITLE);
export const RunVisibility = z.enum(RUN_VISIBILITIES, 'required');

const Count = z.int().nullable();

const RunPointInput = z.object({
  t: InstantInput,
  lat: z.number('position').min(-90, 'position').max(90, 'position'),
  lng: z.number('position').min(-180, 'position').max(180, 'position'),
  altM: z.number('number').nullish(),
  accuracyM: z.number('number').nullish().describe('Over 30, the fix is dropped'),
  hr: z.number('number').nullish(),
  segment: z
    .int('number')
    .min(0, 'number')
    .max(MAX_RUN_FIXES, 'number')
    .nullish()
    .describe('Rises at each manual resume: nothing is counted between two segments'),
});

// As a transform, it also makes a list stop at its first point out of range, which a plain check would not.
const Reading = RunPointInput.transform((point) => ({ ...point, t: Date.parse(point.t) }));

export const RunInput = z
  .object({
    title: RunTitle,
    visibility: RunVisibility,
    points: z.array(Reading, 'required').max(MAX_RUN_FIXES, 'too_many_fixes').optional(),
    packed: z
      .string()
      .max(MAX_PACKED_LENGTH, 'too_many_fixes')
      .optional()
      .describe('In place of `points`, at a tenth of the size: `packFixes` in packages/rules'),
  })
  .refine((run) => (run.points === undefined) !== (run.packed === undefined), {
    path: ['points'],
    error: 'points_or_packed',
  });

export const RunChanges = z.object({ title: RunTitle, visibility: RunVisibility });

const Route = z.array(z.array(z.array(z.number()))).describe('Lines of [lat, lng] pairs');

export const RunFigures = z.object({
  distanceM: z.int(),
  movingSec: z.int(),
  elevGainM: z.int(),
  avgPaceSecPerKm: z.int(),
  isCut: z
    .boolean()
    .default(false)
    .describe('Figures leave out the hidden ends, and times count from the quarter hour before the start'),
});

/** What only a run's owner is told is null for anyone else. */
export const Run = z.object({
  id: Id,
  userId: Id,
  title: z.string(),
  visibility: RunVisibility,
  source: z.enum(['recorded', 'import']).describe('An import counts in statistics only'),
  city: City.describe("The runner's city when it was saved: show its times in that zone"),
  startedAt: Instant,
  endedAt: Instant,
  ...RunFigures.shape,
  hasRoute: z.boolean().default(true).describe('False for a treadmill run'),
  avgHr: Count,
  maxHr: Count,
  eventId: Id.nullable().describe('An event that it counts for; its detail lists them all'),
  syncStatus: z.enum(['none', 'pending', 'synced', 'failed']).nullable(),
  pointsEarned: Count,
  whyFewerPoints: z.enum(['imported', 'future', 'overlap', 'late', 'before_account', 'daily_cap']).nullable(),
});

export const RunSummary = Run.extend({ outline: Route.describe('A small route; for others, less its ends') });

const Split = z.object({
  distanceM: z.int().describe('The last may be short'),
  movingSec: z.int(),
  paceSecPerKm: z.int(),
  elevChangeM: Count,
  avgHr: Count,
});

const Analysis = {
  splits: z.array(Split),
  mileSplits: z.array(Split),
  profile: z.array(
    z.object({ distanceM: z.int(), paceSecPerKm: z.int(), altM: z.number().nullable(), hr: Count }),
  ),
};

const RunEntry = z.object({
  registrationId: Id,
  eventId: Id,
  eventName: z.string(),
  eventKind: z.enum(['race', 'challenge']),
  categoryCode: z.string(),
  standing: z.enum([
    'counted',
    'private',
    'held',
    'rejected',
    'too_short',
    'overlap',
    'future',
    'late',
    'imported',
  ]),
  raceSec: Count.describe("Elapsed time to a race's distance"),
  canEnter: z.boolean().describe('It is private, and would count if entered'),
  canWithdraw: z.boolean().describe('It is private, and was entered'),
});

export const RunDetail = Run.extend({
  ...Analysis,
  runnerName: z.string().nullable(),
  isOwn: z.boolean(),
  route: Route,
  sharedRoute: Route.describe('As others see it: draw this one in a shared image'),
  sharedFigures: RunFigures.describe('Those that go with `sharedRoute`'),
  noFixSec: z.int().describe('Time with no GPS, which is left out of its figures'),
  isTooFast: z.boolean().describe('Part of it beats a world record, so it holds no personal best'),
  hidesEnds: z.boolean().describe('Whether `sharedRoute` is cut'),
  bests: z.array(z.string()).describe("Which of its owner's personal bests it holds; for the owner"),
  entries: z.array(RunEntry).describe('For the owner: their events in whose window it lies'),
  canSync: z.boolean().describe('A platform is linked, and the run is neither there nor on its way'),
  points: z
    .array(
      z.object({
        t: Instant,
        lat: z.number(),
        lng: z.number(),
        altM: z.number().nullable(),
        accuracyM: z.number(),
        hr: Count,
        segment: z.int(),
      }),
    )
    .optional()
    .describe('The kept fixes; for others, less the hidden ends'),
});

const Totals = z.object({ runs: z.int(), distanceM: z.int(), movingSec: z.int(), elevGainM: z.int() });
const Period = Totals.extend({ from: z.string().describe('Its first date, in the zone of your city') });

export const RunStats = z.object({
  total: Totals,
  weeks: z.array(Period).describe('The last 12, from Monday, this one first'),
  months: z.array(Period).describe('The last 12, this one first'),
  bests: z
    .array(
      z.object({
        name: z.enum([...Object.keys(BEST_DISTANCES_M), 'longest']),
        runId: Id,
        startedAt: Instant,
        distanceM: z.int(),
        seconds: z.int(),
      }),
    )
    .describe('Those that have been run, shortest first'),
  pointsToday: z.int().describe("Of the day's 30"),
});

export const FitnessLink = z.object({
  platform: z.string(),
  name: z.string(),
  status: z.enum(['linked', 'revoked']).nullable().describe('Null if it was never linked'),
  lastSyncAt: Instant.nullable(),
  pending: z.int(),
  synced: z.int(),
  failed: z.int(),
});

export const RunReview = z.enum(['held', 'approved', 'rejected']);

export const HeldRun = z.object({
  id: Id.describe("Of the run's place in this entry"),
  review: RunReview,
  eventId: Id,
  eventName: z.string(),
  city: City,
  timeZone: TimeZone,
  registrationId: Id,
  bib: z.string(),
  runnerName: z.string().nullable(),
  startedAt: Instant,
  distanceM: z.int(),
  movingSec: z.int(),
  fastestKmSec: z.int(),
  raceSec: Count,
});

export const HeldRunDetail = HeldRun.extend({ splits: Analysis.splits });
