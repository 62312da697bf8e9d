export const express = {
  title: 'Limited express',
  onBoard: 'On board',
  search: 'Search trains',
  chooseStations: 'Choose where you board and where you get off.',
  premiumOnlyDay: 'Premium trains only',
  window: 'Trains can be searched up to {{standard}}.',
  windowWithPremium: 'All trains can be searched up to {{standard}}, and premium trains up to {{premium}}.',
  none: {
    title: 'No limited expresses here',
    hint: '{{operator}} lists no trains with reserved seats. The journey planner covers all of its trains.',
    action: 'Plan a journey',
  },

  frequent: {
    title: 'Frequent',
    used: '{{used}} of {{limit}}',
    emptyTitle: 'Ride the same train often?',
    emptyHint: 'Star it in the results, and search it again from here with one tap.',
    searchAgain: 'Search again',
    save: 'Save {{train}} to Frequent',
    remove: 'Remove {{train}} from Frequent',
    removed: 'Removed from Frequent',
  },

  results: {
    title: 'Express trains',
    departure: '{{day}} from {{time}}',
    arrival: '{{day}}, arriving by {{time}}',
    seatsAsOf: 'Seats as of {{time}}',
    premiumOnly: 'Only premium trains can be searched for this date. The others open on {{date}}.',
    earlier: 'Earlier trains',
    later: 'Later trains',
    empty: 'No trains match.',
    emptyHint: 'Only direct trains are listed. Try another time or other stations.',
    emptyFilteredHint: 'Try again without the on-board filters.',
    clearFilters: 'Clear filters',
    changeSearch: 'Change search',
  },

  train: {
    premium: 'Premium',
    times: 'departs {{departure}}, arrives {{arrival}}',
    leavesOn: 'Leaves on {{date}}',
    crossesSuspension: 'Runs through a suspended section',
    watched: 'In my watches',
    buy: 'Buy',
    buySpoken: 'Buy {{train}}',
    watch: 'Watch',
    watchSpoken: 'Watch {{train}}',
  },

  seats: { available: 'Available', few: 'Few left', full: 'Full', unknown: 'Check on the reservation site' },
  seatsSpoken: 'Seats: {{state}}',

  facility: {
    outlet: 'Power outlet',
    vending: 'Vending',
    wifi: 'Wi-Fi',
    cafe: 'Café',
    luggage: 'Luggage',
    accessible: 'Wheelchair',
  },

  setup: {
    title: 'Before you buy',
    titleWithoutSite: 'Watch this train',
    setAgain: 'If you buy a different train or change your ticket, set the notices again from the search.',
    confirm: 'Save and open reservation site',
    skip: 'Continue without notices',
    skipWatched: 'Continue without changes',
    full: 'You can watch up to {{limit}} trains; remove one first.',
  },
};
