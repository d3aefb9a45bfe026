export default {
  confirmed: { title: 'Your BIB is {{bib}}', body: 'You are confirmed for {{eventName}}.' },
  entryCancelled: { title: 'Your entry for {{eventName}} was cancelled', body: '{{message}}' },
  entryCancelledRefunded: {
    title: 'Your entry for {{eventName}} was cancelled',
    body: 'You get {{refund}} back. {{message}}',
  },
  eventCancelled: { title: '{{eventName}} is cancelled', body: '{{message}}' },
  eventCancelledRefunded: {
    title: '{{eventName}} is cancelled',
    body: 'You get {{refund}} back. {{message}}',
  },
  offered: {
    title: 'A place opened up for you',
    body: '{{eventName}}, {{categoryCode}}. Register by {{time}} to take it.',
  },
  lapsed: {
    title: 'Your offer ran out',
    body: 'The {{categoryCode}} place in {{eventName}} is no longer held for you.',
  },
  announcement: { title: '{{title}}', body: '{{eventName}}: {{message}}' },
  postponed: { title: '{{eventName}} is postponed', body: 'It now starts on {{time}}. {{message}}' },
  moved: { title: '{{eventName}} has a new start time', body: 'It now starts on {{time}}.' },
  freeRides: {
    title: 'Your free bus tickets are ready',
    body: 'Ride the {{network}} buses free for {{eventName}}: {{days}}.',
  },
  ridesWithdrawn: {
    title: 'Your free bus days have changed',
    body: 'These tickets for {{eventName}} are withdrawn: {{days}}.',
  },
  fullRefund: 'You can cancel for your whole fee until {{deadline}}.',
  newEnd: { title: '{{eventName}} has a new end time', body: 'Runs count until {{time}}.' },
  newVenue: {
    title: 'The venue of {{eventName}} has changed',
    body: 'It is at {{venueName}}. Check the way there.',
  },
  newUnnamedVenue: {
    title: 'The venue of {{eventName}} has changed',
    body: "Check the event's page before you go.",
  },
  newPackDays: {
    title: 'Pack collection for {{eventName}} has changed',
    body: 'Collect from {{time}} until {{deadline}}. Your entry has the details.',
  },
  newPackDetails: {
    title: 'Pack collection for {{eventName}} has changed',
    body: 'Check your entry before you go.',
  },
  newDistance: { title: 'Your category in {{eventName}} has changed', body: 'The distance is {{distance}}.' },
  cutOff: 'The cut-off is {{cutOff}}.',
  noCutOff: 'There is no cut-off.',
  lineClosed: {
    title: '{{eventName}} is cancelled',
    body: 'The {{categoryCode}} waiting list has closed. {{message}}',
  },
  resultRemoved: {
    title: 'Your result for {{eventName}} was removed',
    body: 'If this is wrong, ask the organiser.',
  },
  pointsLost: 'Its {{pointsLost}} points are taken back.',
  finishedWithPoints: {
    title: 'You finished {{eventName}}',
    body: 'Your official time is {{time}}, and you earned {{points}} points.',
  },
  finishedByPhone: { title: 'You finished {{eventName}}', body: 'Your phone time is {{time}}.' },
  finishedByPhoneWithPoints: {
    title: 'You finished {{eventName}}',
    body: 'Your phone time is {{time}}, and you earned {{points}} points.',
  },
  goalReached: { title: 'You finished {{eventName}}', body: 'Your runs reached the goal.' },
  goalReachedWithPoints: {
    title: 'You finished {{eventName}}',
    body: 'Your runs reached the goal, and you earned {{points}} points.',
  },
  results: {
    finished: { title: 'You finished {{eventName}}', body: 'Your official time is {{time}}.' },
    dnf: { title: 'Your result for {{eventName}}', body: 'You are recorded as did not finish (DNF).' },
    dns: { title: 'Your result for {{eventName}}', body: 'You are recorded as did not start (DNS).' },
    disqualified: { title: 'Your result for {{eventName}}', body: 'You are recorded as disqualified.' },
  },
};
