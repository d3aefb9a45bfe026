export default {
  service: 'Service',
  buses: 'Buses',
  races: 'Races',
  explore: 'Explore',
  points: 'Points',
  finance: 'Finance',
  administration: 'Administration',
};
