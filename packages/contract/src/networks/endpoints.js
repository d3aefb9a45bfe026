import { z } from 'zod';
import { ADMINS, ById, DateInput, edit, NetworkCode, pageOf, PageQuery, typedText } from '../common.js';
import {
  Fare,
  FareAmount,
  Network,
  NetworkSettings,
  Route,
  RouteCode,
  RouteGuide,
  Validator,
} from './schemas.js';

const ByNetwork = z.object({ code: NetworkCode });
const NetworkPage = PageQuery.extend({ networkCode: NetworkCode.optional() });
const RouteFields = z.object({
  name: typedText(1, 120),
  color: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i, 'color')
    .nullable()
    .optional(),
});

export const networkEndpoints = {
  listNetworks: {
    method: 'GET',
    path: '/networks',
    summary: 'Both networks with their fare settings',
    reply: pageOf(Network),
    resource: 'networks',
  },
  getRouteGuide: {
    method: 'GET',
    path: '/networks/:code/routes',
    summary: "A network's routes in service and their stops, whole, to keep for offline use",
    params: ByNetwork,
    reply: RouteGuide,
    resource: 'networks',
  },

  updateNetwork: {
    method: 'PATCH',
    path: '/admin/networks/:code',
    summary: 'Change transfer, cap, concession and points settings, from now on',
    access: ADMINS,
    params: ByNetwork,
    body: edit(NetworkSettings.partial()),
    reply: Network,
  },
  listRoutes: {
    method: 'GET',
    path: '/admin/routes',
    summary: 'Routes, by code',
    access: ADMINS,
    query: NetworkPage,
    reply: pageOf(Route),
  },
  getRoute: {
    method: 'GET',
    path: '/admin/routes/:id',
    summary: 'One route',
    access: ADMINS,
    params: ById,
    reply: Route,
  },
  createRoute: {
    method: 'POST',
    path: '/admin/routes',
    summary: 'Add a route without a feed; it gets its first validator',
    access: ADMINS,
    body: RouteFields.extend({ networkCode: NetworkCode, code: RouteCode }),
    reply: Route,
  },
  updateRoute: {
    method: 'PATCH',
    path: '/admin/routes/:id',
    summary: 'Rename a route, or take it out of service, which stops its validators',
    access: ADMINS,
    params: ById,
    body: edit(RouteFields.extend({ inService: z.boolean() }).partial()),
    reply: Route,
  },
  listFares: {
    method: 'GET',
    path: '/admin/fares',
    summary: 'Past, present and planned fares, latest start first',
    access: ADMINS,
    query: NetworkPage,
    reply: pageOf(Fare),
  },
  scheduleFare: {
    method: 'POST',
    path: '/admin/fares',
    summary: "Change a fare from the start of a date in the network's zone, or from now",
    access: ADMINS,
    body: z
      .object({
        networkCode: NetworkCode,
        routeCode: RouteCode.nullable().default(null),
        fareIdr: FareAmount.nullable(),
        startsOn: DateInput.nullish(),
      })
      .refine((fare) => fare.routeCode !== null || fare.fareIdr !== null, {
        path: ['fareIdr'],
        error: 'required',
      }),
    reply: Fare,
  },
  cancelFare: {
    method: 'DELETE',
    path: '/admin/fares/:id',
    summary: 'Drop a fare change that has not started',
    access: ADMINS,
    params: ById,
  },
  listValidators: {
    method: 'GET',
    path: '/admin/validators',
    summary: 'Validators in use by route, or the revoked ones',
    access: ADMINS,
    query: NetworkPage.extend({ routeCode: RouteCode.optional(), revoked: z.stringbool().default(false) }),
    reply: pageOf(Validator),
  },
  createValidator: {
    method: 'POST',
    path: '/admin/validators',
    summary: 'Add a validator for a vehicle or stop',
    access: ADMINS,
    idempotent: 'optional',
    body: z.object({ networkCode: NetworkCode, routeCode: RouteCode, label: typedText(1, 40) }),
    reply: Validator,
  },
  revokeValidator: {
    method: 'POST',
    path: '/admin/validators/:id/revoke',
    summary: 'Stop a validator for good',
    access: ADMINS,
    params: z.object({ id: z.string().regex(/^[\w-]{1,40}$/) }),
    reply: Validator,
  },
};
