export const railInfo = {
  title: 'Rail info',
  leadTitle: 'From {{operator}}',
  leadText: 'Each link opens in your browser.',
  footnote: 'Tickets are bought on the railway’s own site. This app never sees your payment details.',
  emptyTitle: 'No links yet',
  emptyHint:
    '{{operator}} has not listed any here. Station staff can help with fares and delay certificates.',
};
