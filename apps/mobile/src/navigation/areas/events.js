import EventsScreen from '../../screens/events/discover/EventsScreen';
import EntryScreen from '../../screens/events/entry/EntryScreen';
import KeepBibsOffline from '../../screens/events/entry/KeepBibsOffline';
import MyEventsScreen from '../../screens/events/entry/MyEventsScreen';
import AnnouncementsScreen from '../../screens/events/event/AnnouncementsScreen';
import EventScreen from '../../screens/events/event/EventScreen';
import LeaderboardScreen from '../../screens/events/leaderboard/LeaderboardScreen';
import EditEntryScreen from '../../screens/events/register/EditEntryScreen';
import RegisterScreen from '../../screens/events/register/RegisterScreen';

export default {
  tab: { name: 'Events', path: 'events', icon: 'flag', label: 'events.title', component: EventsScreen },
  screens: {
    Event: { path: 'events/:eventId', component: EventScreen },
    Announcements: { path: 'events/:eventId/announcements', component: AnnouncementsScreen },
    Register: { path: 'events/:eventId/register', component: RegisterScreen },
    Leaderboard: { path: 'events/:eventId/leaderboard', component: LeaderboardScreen },
    MyEvents: { path: 'my-events', component: MyEventsScreen },
    Entry: { path: 'my-events/:registrationId', component: EntryScreen },
    EditEntry: { path: 'my-events/:registrationId/edit', component: EditEntryScreen },
  },
  Background: KeepBibsOffline,
};
