import { z } from 'zod';
import { ById, Id, ORGANISERS, pageOf, PageQuery } from '../common.js';
import {
  FitnessLink,
  HeldRun,
  HeldRunDetail,
  MAX_RUN_FILE_BYTES,
  Run,
  RunChanges,
  RunDetail,
  RunInput,
  RunReview,
  RunStats,
  RunSummary,
  RunTitle,
  RunVisibility,
} from './schemas.js';

const MAX_RUN_BODY_BYTES = 20 * 1024 * 1024;
const ByPlatform = z.object({ platform: z.string().max(40) });
const ByEntry = ById.extend({ registrationId: Id });

/** Inbox kinds: `run_reviewed` `{runId, eventId, eventName, isApproved}`, `sync_failed` `{runId, platform}`. */
export const runsEndpoints = {
  saveRun: {
    method: 'POST',
    path: '/runs',
    summary: 'Save a recording of 100 m and 60 s or more, and up to 100,000 fixes and 48 hours',
    idempotent: true,
    maxBodyBytes: MAX_RUN_BODY_BYTES,
    body: RunInput,
    reply: Run,
  },
  importRun: {
    method: 'POST',
    path: '/runs/imports',
    summary:
      'Read a run from a FIT, GPX or TCX file of up to 32 MB. One that you already have only gains its heart rate',
    upload: MAX_RUN_FILE_BYTES,
    query: z.object({
      title: RunTitle.default('Run').describe('For a file that names none'),
      visibility: RunVisibility.default('private'),
    }),
    reply: z.object({ run: Run, isNew: z.boolean(), gainedHeartRate: z.boolean() }),
  },
  listRuns: {
    method: 'GET',
    path: '/runs',
    summary: 'Your runs, latest first',
    query: PageQuery.extend({ shareable: z.stringbool().default(false).describe('Leave out private runs') }),
    reply: pageOf(RunSummary),
    resource: 'runs',
  },
  listUserRuns: {
    method: 'GET',
    path: '/users/:id/runs',
    summary: "Someone's runs that you may see, latest first",
    params: ById,
    query: PageQuery,
    reply: pageOf(RunSummary),
    resource: 'runs',
  },
  getRunStats: {
    method: 'GET',
    path: '/me/run-stats',
    summary: 'Your weekly and monthly totals, and personal bests',
    reply: RunStats,
    resource: 'runs',
  },
  getRun: {
    method: 'GET',
    path: '/runs/:id',
    summary: 'A run that you may see, with its splits, profile and route',
    params: ById,
    query: z.object({ points: z.stringbool().default(true).describe('False leaves out the fixes') }),
    reply: RunDetail,
    resource: 'runs',
  },
  updateRun: {
    method: 'PATCH',
    path: '/runs/:id',
    summary: "Change your run's title or visibility",
    params: ById,
    body: RunChanges.partial(),
    reply: Run,
  },
  deleteRun: {
    method: 'DELETE',
    path: '/runs/:id',
    summary: 'Delete your run and take it off leaderboards. Its points stay',
    params: ById,
  },
  exportRun: {
    method: 'GET',
    path: '/runs/:id/gpx',
    summary: 'Your whole run as GPX, ends included',
    params: ById,
    download: 'application/gpx+xml',
  },
  enterRun: {
    method: 'PUT',
    path: '/runs/:id/entries/:registrationId',
    summary: 'Let a private run count for one of your entries. The board shows its result, never the run',
    params: ByEntry,
  },
  withdrawRun: {
    method: 'DELETE',
    path: '/runs/:id/entries/:registrationId',
    summary: 'Stop a private run counting for an entry',
    params: ByEntry,
  },

  listConnections: {
    method: 'GET',
    path: '/connections',
    summary: 'The fitness platforms on offer, and how you stand with each',
    reply: pageOf(FitnessLink),
    resource: 'runs',
  },
  linkPlatform: {
    method: 'PUT',
    path: '/connections/:platform',
    summary: 'Link a platform. Runs that you record from now on are sent to it',
    params: ByPlatform,
    reply: FitnessLink,
  },
  unlinkPlatform: {
    method: 'DELETE',
    path: '/connections/:platform',
    summary: 'Unlink a platform, and drop what was waiting to go to it',
    params: ByPlatform,
    reply: FitnessLink,
  },
  retryPlatform: {
    method: 'POST',
    path: '/connections/:platform/retry',
    summary: 'Send again every run that failed to reach a platform',
    params: ByPlatform,
    reply: FitnessLink,
  },
  syncRun: {
    method: 'POST',
    path: '/runs/:id/sync',
    summary: 'Send your run to each linked platform that does not have it, or try again',
    params: ById,
    reply: Run,
  },

  listHeldRuns: {
    method: 'GET',
    path: '/admin/held-runs',
    summary: 'Runs in your events with a kilometre faster than 2:30, newest first',
    access: ORGANISERS,
    query: PageQuery.extend({ review: RunReview.default('held') }),
    reply: pageOf(HeldRun),
  },
  getHeldRun: {
    method: 'GET',
    path: '/admin/held-runs/:id',
    summary: 'A held run with its splits. Its route is not shown',
    access: ORGANISERS,
    params: ById,
    reply: HeldRunDetail,
  },
  reviewRun: {
    method: 'POST',
    path: '/admin/held-runs/:id/review',
    summary: 'Let a held run count in this event, or not. The runner is told, and you can change your mind',
    access: ORGANISERS,
    params: ById,
    body: z.object({ isApproved: z.boolean() }),
    reply: HeldRun,
  },
};
