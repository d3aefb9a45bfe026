import { transactional } from '../../platform/http/index.js';
import { countUnread, exportInbox, listNotifications, markRead, sendTestNotification } from './inbox.js';

export { eraseInbox, notify } from './inbox.js';

export const inboxFeature = () => ({
  routes: {
    listNotifications,
    countUnread,
    markRead: transactional(markRead),
    sendTestNotification,
  },
  exportUser: exportInbox,
});
