export const more = {
  travel: 'Getting around',
  mine: 'Your alerts',
  app: 'Information and settings',
  positions: 'Train position',
  seats: 'Express seats',
  planner: 'Journey planner',
  detour: 'Detour search',
  timetable: 'Timetable',
  stations: 'Find a station',
  watches: 'My express watches',
  railInfo: 'Rail info',
  language: 'Language',
  about: 'About',

  version: 'Version {{version}}',
  tagline: 'The free rider app of {{operator}}',
  privacyTitle: 'Privacy',
  privacy:
    'There is no account. So that notices can reach you, the server keeps a random device identifier with your language, chosen lines, quiet hours and watched trains. None of it is linked to you, and your name, location and IP address are never stored.',
  chargesTitle: 'Mobile data',
  charges: 'The app is free. You pay your own mobile data charges.',
  accuracyTitle: 'Times and positions',
  accuracy:
    'Live information can lag behind the railway. At the station, follow the signs and announcements.',
  deleteData: 'Delete my data',
  deleteTitle: 'Delete your data?',
  deleteText:
    'This removes your chosen lines, watches, favourites and notices from this phone and from the server. Notices and reminders stop. It cannot be undone.',
  deleted: 'Your data has been deleted',
  deletedOffline: 'Deleted here. The server’s copy goes once you are back online.',
};
