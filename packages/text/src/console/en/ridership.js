export default {
  peopleBoarding: 'People boarding',
  fromScansWithCompanions: 'From {{scans}}, with companions',
  busiestRoute: 'Busiest route',
  busiestHour: 'Busiest hour',
  byHour: 'By hour',
  hourChart: 'People boarding by hour, as in the table below',
  byRouteAndHour: 'By route and hour',
  grid: 'People boarding by route and hour',
  ridership: 'Ridership',
  intro: 'People boarding by route and hour ({{zoneName}}). It holds no identities.',
  empty: 'Nobody boarded in this period. Try a longer one.',
};
