import { RESULT_STATUSES } from '@bus-ticket-running/rules';
import { z } from 'zod';
import { DisplayName } from '../account/schemas.js';
import {
  ADMINS,
  blankable,
  ById,
  edit,
  ORGANISERS,
  pageOf,
  PageQuery,
  RACE_DESKS,
  Reason,
  typedText,
} from '../common.js';
import { CategoryCode, CheckPoint, EventInput, VenueTime } from './inputs.js';
import {
  Announcement,
  Course,
  DeskEntry,
  Entrant,
  EventFigures,
  OrganiserEvent,
  OrganiserEventSummary,
  RegistrationStatus,
  ResultsImport,
} from './schemas.js';

export const MAX_RESULT_ROWS = 50_000;

const MEGABYTE = 1024 * 1024;
const ByCategory = ById.extend({ categoryCode: CategoryCode });
const Message = typedText(3, 2000);
const ALLOW_SLOW = 'Take times slower than 40:00 a km as true';
const Heading = typedText(0, 200).optional();

// To an organiser, another's event and its entrants are `not_found`.
export const organiserEndpoints = {
  listOwnEvents: {
    method: 'GET',
    path: '/admin/events',
    summary: "Your events, or everyone's for an admin, drafts included, latest start first",
    access: ORGANISERS,
    query: PageQuery.extend({
      search: typedText(0, 100).optional(),
      awaitsApproval: z.stringbool().optional(),
    }),
    reply: pageOf(OrganiserEventSummary),
  },
  getOwnEvent: {
    method: 'GET',
    path: '/admin/events/:id',
    summary: 'One of your events',
    access: ORGANISERS,
    params: ById,
    reply: OrganiserEvent,
  },
  createEvent: {
    method: 'POST',
    path: '/admin/events',
    summary: 'Add an event',
    access: ORGANISERS,
    idempotent: 'optional',
    body: EventInput,
    reply: OrganiserEvent,
  },
  updateEvent: {
    method: 'PATCH',
    path: '/admin/events/:id',
    summary: 'Edit or publish an event. `categories`, if given, is the whole list, matched by code',
    access: ORGANISERS,
    params: ById,
    body: edit(EventInput.partial()),
    reply: OrganiserEvent,
  },
  approveEvent: {
    method: 'POST',
    path: '/admin/events/:id/approval',
    summary: 'Let an event give points and free rides, for the places and days that it has now',
    access: ADMINS,
    params: ById,
    body: edit(z.object({})),
    reply: OrganiserEvent,
  },
  deleteEvent: {
    method: 'DELETE',
    path: '/admin/events/:id',
    summary: 'Delete an event that nobody has entered',
    access: ORGANISERS,
    params: ById,
  },
  uploadCourse: {
    method: 'PUT',
    path: '/admin/events/:id/courses/:categoryCode',
    summary: "Set a category's course from a GPX track or route",
    access: ORGANISERS,
    params: ByCategory,
    upload: 10 * MEGABYTE,
    reply: Course,
  },
  removeCourse: {
    method: 'DELETE',
    path: '/admin/events/:id/courses/:categoryCode',
    summary: "Remove a category's course",
    access: ORGANISERS,
    params: ByCategory,
  },
  getEventFigures: {
    method: 'GET',
    path: '/admin/events/:id/figures',
    summary: 'Counts, revenue and shirt sizes, now',
    access: ORGANISERS,
    params: ById,
    reply: EventFigures,
  },

  announce: {
    method: 'POST',
    path: '/admin/events/:id/announcements',
    summary: "Put a message in every entrant's inbox and on the event's page",
    access: ORGANISERS,
    idempotent: true,
    params: ById,
    body: z.object({ title: typedText(3, 100), message: Message }),
    reply: Announcement,
  },
  postponeEvent: {
    method: 'POST',
    path: '/admin/events/:id/postpone',
    summary: 'Move the start later, and with it the end, category starts, pack days and free rides',
    access: ORGANISERS,
    idempotent: true,
    params: ById,
    body: edit(
      z.object({
        startsAt: VenueTime,
        message: Message,
        registrationClosesAt: blankable(VenueTime).describe('Unchanged if none'),
        fullRefundUntil: blankable(VenueTime).describe('Lets runners cancel for their whole fee until then'),
      }),
    ),
    reply: OrganiserEvent,
  },
  cancelEvent: {
    method: 'POST',
    path: '/admin/events/:id/cancel',
    summary: 'Cancel for good, and refund every entrant in full',
    access: ORGANISERS,
    idempotent: true,
    params: ById,
    body: z.object({ message: Message }),
    reply: OrganiserEvent,
  },

  listEntrants: {
    method: 'GET',
    path: '/admin/events/:id/entrants',
    summary: 'Entrants in order of entry, without holds that were never paid',
    access: ORGANISERS,
    params: ById,
    query: PageQuery.extend({
      search: typedText(0, 100).optional().describe('A BIB, its number, a name, a phone or an e-mail'),
      categoryCode: CategoryCode.optional(),
      status: RegistrationStatus.optional(),
      packCollected: z.stringbool().optional(),
      checkedIn: z.stringbool().optional(),
    }),
    reply: pageOf(Entrant),
  },
  exportStartList: {
    method: 'GET',
    path: '/admin/events/:id/start-list.csv',
    summary: 'Everyone with a good BIB, for a spreadsheet or a timing company',
    access: ORGANISERS,
    params: ById,
    query: z.object({
      categoryCode: CategoryCode.optional(),
      withContacts: z
        .stringbool()
        .default(false)
        .describe('Adds phones, e-mails, emergency contacts and blood types'),
    }),
    download: 'text/csv',
  },
  getEntrant: {
    method: 'GET',
    path: '/admin/registrations/:id',
    summary: 'One entrant',
    access: ORGANISERS,
    params: ById,
    reply: Entrant,
  },
  renameEntrant: {
    method: 'PUT',
    path: '/admin/registrations/:id/name',
    summary: 'Correct the name on an entry, its result and its certificate',
    access: ORGANISERS,
    params: ById,
    body: edit(z.object({ runnerName: DisplayName })),
    reply: Entrant,
  },
  cancelEntrant: {
    method: 'POST',
    path: '/admin/registrations/:id/cancel',
    summary: 'Cancel an entry, returning its whole fee or none of it; the runner is told the reason',
    access: ORGANISERS,
    idempotent: true,
    params: ById,
    body: z.object({ reason: Reason, refund: z.boolean().default(true) }),
    reply: Entrant,
  },
  checkIn: {
    method: 'POST',
    path: '/admin/registrations/:id/check-in',
    summary: 'Hand over the race pack, or admit the runner to the start; once each',
    access: RACE_DESKS,
    idempotent: true,
    params: ById,
    body: z.object({
      point: CheckPoint,
      proxyName: blankable(typedText(1, 80)).describe('Who collects the pack for the runner'),
    }),
    reply: DeskEntry,
  },
  undoCheckIn: {
    method: 'POST',
    path: '/admin/registrations/:id/undo-check-in',
    summary: 'Take back a pack collection or start check-in',
    access: RACE_DESKS,
    idempotent: true,
    params: ById,
    body: z.object({ point: CheckPoint }),
    reply: DeskEntry,
  },

  importResults: {
    method: 'POST',
    path: '/admin/events/:id/results',
    summary: 'Read official results from CSV. With any problem nothing is saved; BIBs not in the file stay',
    access: ORGANISERS,
    params: ById,
    query: z.object({
      preview: z.stringbool().default(false),
      categoryCode: z
        .union([z.literal(''), CategoryCode])
        .optional()
        .describe('For bare BIB numbers'),
      bibColumn: Heading,
      timeColumn: Heading.describe('Net time by default; name the gun column to use that'),
      statusColumn: Heading,
      skipUnmatched: z.stringbool().default(false).describe('Leave out unknown and cancelled BIBs'),
      allowSlow: z.stringbool().default(false).describe(ALLOW_SLOW),
    }),
    upload: 10 * MEGABYTE,
    reply: ResultsImport,
  },
  setResult: {
    method: 'PUT',
    path: '/admin/registrations/:id/result',
    summary: 'Correct one result; the status `confirmed` removes it',
    access: ORGANISERS,
    params: ById,
    body: edit(
      z.object({
        status: z.enum(['confirmed', ...RESULT_STATUSES], 'required'),
        time: blankable(typedText(1, 20)).describe('For a finisher, such as 45:28 or 2:24:31'),
        allowSlow: z.boolean().default(false).describe(ALLOW_SLOW),
      }),
    ),
    reply: Entrant,
  },
};
