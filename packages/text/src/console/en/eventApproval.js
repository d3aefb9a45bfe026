export default {
  approve: 'Approve',
  approveName: 'Approve {{name}}',
  approved: 'Event approved',
  awaits: 'Awaits approval',
  pointsWait: 'Finishers get their points once an admin approves this event. Runners can enter meanwhile.',
  bothWait:
    'This event gives no points or free rides until an admin approves it. Runners can enter meanwhile.',
  daysWait: 'These free bus days wait for an admin’s approval: {{days}}.',
  pointsCost: 'It can give {{points}} points in all, to {{runners}}.',
  ridesCost: 'Its free day tickets, {{tickets}} if it fills, are for {{days}}.',
  final: 'An approval cannot be taken back.',
  someAwait: 'Events await your approval of their points and free rides.',
  onlyAwaiting: 'Only events that await approval are listed.',
  show: 'Show',
  showAll: 'Show all',
};
