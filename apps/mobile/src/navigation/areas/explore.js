import AttractionScreen from '../../screens/explore/AttractionScreen';
import BookingScreen from '../../screens/explore/BookingScreen';
import BookVisitScreen from '../../screens/explore/BookVisitScreen';
import ExploreScreen from '../../screens/explore/ExploreScreen';
import KeepBookingsOffline from '../../screens/explore/KeepBookingsOffline';
import ExploreMapScreen from '../../screens/explore/map/ExploreMapScreen';

export default {
  tab: {
    name: 'Explore',
    path: 'explore',
    icon: 'compass',
    label: 'explore.title',
    component: ExploreScreen,
  },
  screens: {
    ExploreMap: { path: 'explore-map', component: ExploreMapScreen },
    Attraction: { path: 'explore/:attractionId', component: AttractionScreen },
    BookVisit: { path: 'explore/:attractionId/book/:offerId', component: BookVisitScreen },
    Booking: { path: 'bookings/:bookingId', component: BookingScreen },
  },
  Background: KeepBookingsOffline,
};
