import { transactional } from '../../platform/http/index.js';
import { isAnswered, refuseUnlessAnswered } from '../../platform/calls/idempotency.js';

/** Lets a client that lost a reply learn what became of its call, without making it happen. */
export const intentsFeature = () => ({
  routes: {
    getIntentStatus: async ({ db, caller }, { key }) => ({
      isAnswered: await isAnswered(db, { userId: caller.id, key }),
    }),
    withdrawIntent: transactional((work, { key }) =>
      refuseUnlessAnswered(work, { userId: work.caller.id, key }),
    ),
  },
});
