export const top = {
  updated: 'Updated {{time}}',
  zoneNote: 'Times are the railway’s local time, which is {{time}} now.',
  firstRun: {
    title: 'Hear it first',
    text: 'Get a notice the moment your line stops. No account needed.',
    action: 'Pick your lines',
  },
  boards: 'Next trains',
  editBoards: 'Edit favourite boards',
  noBoards: {
    text: 'See your next trains on Top.',
    action: 'Add a station',
  },
};
