import KeepReadyToBoard from '../../screens/boarding/KeepReadyToBoard';
import PointsScreen from '../../screens/boarding/PointsScreen';
import ProofScreen from '../../screens/boarding/ProofScreen';
import ReportProblemScreen from '../../screens/boarding/ReportProblemScreen';
import ScanScreen from '../../screens/boarding/ScanScreen';
import TripScreen from '../../screens/boarding/TripScreen';
import TripsScreen from '../../screens/boarding/TripsScreen';

export default {
  screens: {
    Scan: { path: 'scan/:rideId?', component: ScanScreen },
    Proof: { path: 'proof/:rideId', component: ProofScreen },
    Trips: { path: 'trips', component: TripsScreen },
    Trip: { path: 'trips/:tripId', component: TripScreen },
    ReportProblem: { path: 'trips/:tripId/problem', component: ReportProblemScreen },
    Points: { path: 'points', component: PointsScreen },
  },
  Background: KeepReadyToBoard,
};
