export default {
  screens: {
    Scan: { path: 'scan/:rideId?' },
    Proof: { path: 'proof/:rideId' },
    Trips: { path: 'trips' },
    Trip: { path: 'trips/:tripId' },
    ReportProblem: { path: 'trips/:tripId/problem' },
    Points: { path: 'points' },
  },
};
