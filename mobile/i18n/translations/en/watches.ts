export const watches = {
  title: 'My express watches',
  next: 'Next watched train',
  offline: 'Offline · changes will sync later',
  footnote: 'A watch is not a ticket.\nExpired watches are removed after {{days}} days.',
  empty: {
    title: 'No trains watched yet',
    hint: 'Find a limited express and tap Buy, to be reminded before boarding and told if it is cancelled.',
    action: 'Search trains',
  },

  state: { active: 'Active', cancelled: 'Cancelled', reinstated: 'Reinstated', expired: 'Expired' },
  unlisted: 'No longer in the timetable',
  unsynced: 'Waiting to sync',
  boarding: '{{day}} {{time}} from {{station}}',
  findAnother: 'Find another train',
  editSpoken: 'Edit {{train}}',
  deleteSpoken: 'Delete {{train}}',
  editTitle: 'Edit notices',
  deleteWatch: 'Delete this watch',
  deleted: '{{train}} is no longer watched',

  cancelNotice: {
    label: 'Tell me if it is cancelled',
    hint: 'And again if it is reinstated',
    on: 'Cancellation notice on',
    off: 'Cancellation notice off',
  },

  reminder: {
    label: 'Remind me before boarding',
    hours: 'Hours before departure',
    minutes: 'Minutes before departure',
    hourUnit: 'h',
    minuteUnit: 'min',
    due: 'Reminder {{when}}',
    before: '{{duration}} before',
    today: 'today at {{time}}',
    tomorrow: 'tomorrow at {{time}}',
    onDate: '{{date}} at {{time}}',
    none: 'No reminder',
    passed: 'Reminder time has passed.',
  },

  exactAlarms: {
    title: 'Get reminders on time',
    text: 'Your phone may deliver a reminder late unless you allow “Alarms & reminders” for Noriba.',
    later: 'Not now',
  },
};
