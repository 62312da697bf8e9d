export const system = {
  show: 'Show',
  notSaved: 'Your changes could not be saved on this phone. Free up some space, then reopen the app.',
  channels: {
    lines: 'Line alerts',
    watches: 'Limited express cancellations',
    reminders: 'Boarding reminders',
  },
  reminder: {
    title: 'Reminder: {{train}}',
    body: 'Scheduled departure: {{time}}. Check the service status before you go.',
    bodyFrom: 'Scheduled departure from {{station}}: {{time}}. Check the service status before you go.',
  },
};
