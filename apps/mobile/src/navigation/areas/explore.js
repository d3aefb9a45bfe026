export default {
  tab: {
    name: 'Explore',
    path: 'explore',
    icon: 'compass',
    label: 'explore.title',
  },
  screens: {
    ExploreMap: { path: 'explore-map' },
    Attraction: { path: 'explore/:attractionId' },
    BookVisit: { path: 'explore/:attractionId/book/:offerId' },
    Booking: { path: 'bookings/:bookingId' },
  },
};
