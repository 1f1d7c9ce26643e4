export default {
  segments: {
    games: 'Games',
    stats: 'Stats',
  },
  offline: "You're offline. This is what your phone saved.",
  refreshFailed: "We couldn't update this.",
  gameCount: {
    one: '{{count}} game',
    other: '{{count}} games',
  },
  boss: 'Boss',
  empty: {
    title: 'Start your first game',
    message: 'Scan the code on a court. Your scores and rating will show up here.',
    action: 'Scan a court',
  },
  games: {
    filter: 'Filter by location',
    allLocations: 'All locations',
    results: {
      won: 'Won',
      lost: 'Lost',
      abandoned: 'Abandoned',
    },
    against: 'Against {{names}}',
    with: 'With {{names}}',
    ratingChange: 'rating {{change}}',
    olderOffline: "Older games load when you're online again.",
    olderFailed: "Older games didn't load.",
  },
  stats: {
    emptyTitle: 'Finish a game to see your stats',
    emptyMessage: 'Your playing strength starts at {{rating}} and moves with every win and loss.',
    rating: 'Playing strength',
    thisMonth: '{{change}} this month',
    chart:
      'Rating chart: from {{first}} on {{firstDate}} to {{last}} on {{lastDate}}. Lowest shown {{lowest}}, highest {{highest}}.',
    games: 'Games',
    won: 'Won',
    percentage: '{{value}}%',
    pointsPerEnd: 'Points per end',
    ranks: 'Your rank',
    rank: '#{{rank}}',
  },
  leaderboard: {
    winCount: {
      one: '{{count}} win',
      other: '{{count}} wins',
    },
    pointCount: {
      one: '{{count}} point',
      other: '{{count}} points',
    },
    rank: 'Rank {{rank}}',
    showAll: 'Show all {{count}}',
    showFewer: 'Show fewer',
    pointsToPass: {
      one: '{{count}} more point to pass {{name}}',
      other: '{{count}} more points to pass {{name}}',
    },
    ownBoss: "You're the boss here. Keep it that way!",
    notRanked: 'Finish a game here to join the leaderboard.',
    scoring: '1 point for each game, and 3 more for a win.',
    emptyTitle: 'No boss yet',
    emptyMessage: 'Win the first game here and the title is yours.',
  },
  errors: {},
} as const;
