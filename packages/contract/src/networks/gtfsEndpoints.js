import { z } from 'zod';
import { ADMINS, ById, Id, Instant, NetworkCode, pageOf } from '../common.js';

const Changes = z.array(
  z.object({
    change: z.enum(['added', 'changed', 'dropped']),
    name: z.string().describe("A route's code, a stop's name, or the standard fare"),
    details: z.array(z.string()),
  }),
);

const ChangeReport = z.object({
  changes: z.object({ routes: Changes, stops: Changes, fares: Changes }),
  notes: z.array(z.string()),
});

export const gtfsEndpoints = {
  importGtfs: {
    method: 'POST',
    path: '/admin/networks/:code/gtfs',
    summary: 'Merge a GTFS feed into a network, all or nothing, or preview what it would change',
    access: ADMINS,
    params: z.object({ code: NetworkCode }),
    query: z.object({
      preview: z.stringbool().default(false).describe('Saves nothing'),
      suspendOthers: z.stringbool().default(false).describe('Suspends the routes that the feed lacks'),
      digest: z.base64url().max(100).optional().describe("A preview's digest: any other changes are refused"),
    }),
    upload: 20 * 1024 * 1024,
    reply: ChangeReport.extend({
      routes: z.int(),
      stops: z.int(),
      newValidators: z.int(),
      warnings: z.array(z.string()),
      digest: z.string(),
    }),
  },
  listGtfsImports: {
    method: 'GET',
    path: '/admin/gtfs-imports',
    summary: 'The imports that can be undone: the last of each network',
    access: ADMINS,
    reply: pageOf(z.object({ id: Id, networkCode: NetworkCode, importedAt: Instant })),
  },
  previewGtfsUndo: {
    method: 'GET',
    path: '/admin/gtfs-imports/:id/undo',
    summary: 'What undoing an import would change',
    access: ADMINS,
    params: ById,
    slow: true,
    reply: ChangeReport,
  },
  undoGtfsImport: {
    method: 'POST',
    path: '/admin/gtfs-imports/:id/undo',
    summary: "Put back the routes, stops and fares that a network's last import changed",
    access: ADMINS,
    params: ById,
    slow: true,
    reply: ChangeReport,
  },
};
