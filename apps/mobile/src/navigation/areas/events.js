export default {
  tab: { name: 'Events', path: 'events', icon: 'flag', label: 'events.title' },
  screens: {
    Event: { path: 'events/:eventId' },
    Announcements: { path: 'events/:eventId/announcements' },
    Register: { path: 'events/:eventId/register' },
    Leaderboard: { path: 'events/:eventId/leaderboard' },
    MyEvents: { path: 'my-events' },
    Entry: { path: 'my-events/:registrationId' },
    EditEntry: { path: 'my-events/:registrationId/edit' },
  },
};
