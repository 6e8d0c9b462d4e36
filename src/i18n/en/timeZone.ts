export const timeZone = {
  displayTitle: 'Display time zone',
  searchPlaceholder: 'City, country or abbreviation',
  sections: { suggested: 'Suggested', all: 'All time zones' },
  thisPhone: 'This phone',
  followPhone: 'Follow this phone',
  sameTimeAs: 'Same time as {{city}}',
  noMatchTitle: 'No time zone found',
  noMatchMessage: 'Try a larger city nearby, the country, or an offset such as GMT+8.',
};
