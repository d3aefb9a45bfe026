import { transactional } from '../../platform/http/index.js';
import { countUnread, listNotifications, markRead, sendTestNotification } from './inbox.js';

export { notify } from './inbox.js';

export const inboxFeature = () => ({
  routes: {
    listNotifications,
    countUnread,
    markRead: transactional(markRead),
    sendTestNotification,
  },
});
