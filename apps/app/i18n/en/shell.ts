export const shell = {
  navigation: 'Main',
  home: 'Home',
  library: 'Library',
  search: 'Search',
  trash: 'Trash',
  profile: 'Profile',
  newDeck: 'New deck',
  makeWithAi: 'Make with AI',
  notFound: 'Page not found',
  notFoundMessage: 'This address leads nowhere. It may be mistyped or out of date.',
  goHome: 'Go to Home',
};
