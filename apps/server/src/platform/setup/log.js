import pino from 'pino';

/** Logs name routes and errors only: no header, URL, body or row, where secrets and people are. */
export const createLog = (level, destination) =>
  pino(
    {
      level,
      serializers: {
        err: ({ name, code, stack }) => ({ name, code, stack }),
        req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      },
    },
    destination,
  );
