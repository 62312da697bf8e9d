export const timetable = {
  anotherStop: 'Find another station or bus stop',
  direction: 'Direction',
  weekday: 'Weekday',
  holiday: 'Holiday',
  all: 'All',
  unmarked: 'No mark',
  destination: 'to {{place}}',
  next: 'next departure',
  noService: 'No departures on these days',
  noServiceHint: 'Try the other days, or another direction.',
  noDirections: 'Nothing departs from here',
  noDirectionsHint: 'Try a station or bus stop nearby.',
};
