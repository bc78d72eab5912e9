export const upgrade = {
  productName: 'Baqueano Advanced',
  title: 'Go further',
  subtitle: 'Three more ways to get there',
  ownedTitle: 'All unlocked',
  ownedSubtitle: 'Thank you for backing Baqueano',
  features: {
    voice: {
      title: 'Voice guidance',
      description: 'Hear every turn, even offline',
    },
    tracks: {
      title: 'Unlimited tracks',
      description: 'Keep more than {{limit}} saved tracks',
    },
    transit: {
      title: 'Transit planner',
      description: 'Station to station, with transfers',
    },
  },
  alwaysFree: 'Always free',
  free: {
    map: 'Map',
    search: 'Search',
    bookmarks: 'Bookmarks',
    routes: 'Route list',
  },
  purchase: 'Purchase',
  restore: 'Restore purchase',
  results: {
    not_found: 'No purchase found',
    unavailable: 'The store is unavailable. Try again later.',
  },
  readFailed: 'Your purchase could not be checked. Restore it from Settings.',
};
