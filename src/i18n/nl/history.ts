import type english from '../en/history';
import type {Translation} from '../types';

export default {
  segments: {
    games: 'Partijen',
    stats: 'Statistieken',
  },
  offline: 'Je bent offline. Dit is wat je telefoon heeft bewaard.',
  refreshFailed: 'Bijwerken is niet gelukt.',
  gameCount: {
    one: '{{count}} partij',
    other: '{{count}} partijen',
  },
  boss: 'Baas',
  empty: {
    title: 'Start je eerste partij',
    message: 'Scan de code op een baan. Je scores en rating komen hier te staan.',
    action: 'Scan een baan',
  },
  games: {
    filter: 'Filter op locatie',
    allLocations: 'Alle locaties',
    results: {
      won: 'Gewonnen',
      lost: 'Verloren',
      abandoned: 'Afgebroken',
    },
    against: 'Tegen {{names}}',
    with: 'Met {{names}}',
    ratingChange: 'rating {{change}}',
    olderOffline: 'Oudere partijen laden zodra je weer online bent.',
    olderFailed: 'Oudere partijen zijn niet geladen.',
  },
  stats: {
    emptyTitle: 'Speel eerst een partij uit',
    emptyMessage: 'Je speelsterkte begint op {{rating}} en verandert na elke partij.',
    rating: 'Speelsterkte',
    thisMonth: '{{change}} deze maand',
    chart:
      'Grafiek van je rating: van {{first}} op {{firstDate}} naar {{last}} op {{lastDate}}. Laagste punt {{lowest}}, hoogste {{highest}}.',
    games: 'Partijen',
    won: 'Gewonnen',
    percentage: '{{value}}%',
    pointsPerEnd: 'Punten per mène',
    ranks: 'Jouw positie',
    rank: 'nr. {{rank}}',
  },
  leaderboard: {
    winCount: {
      one: '{{count}} gewonnen',
      other: '{{count}} gewonnen',
    },
    pointCount: {
      one: '{{count}} punt',
      other: '{{count}} punten',
    },
    rank: 'Plaats {{rank}}',
    showAll: 'Toon alle {{count}}',
    showFewer: 'Toon minder',
    pointsToPass: {
      one: 'Nog {{count}} punt om {{name}} in te halen',
      other: 'Nog {{count}} punten om {{name}} in te halen',
    },
    ownBoss: 'Jij bent hier de baas. Houden zo!',
    notRanked: 'Speel hier een partij uit om in de ranglijst te komen.',
    scoring: '1 punt per partij, en 3 extra als je wint.',
    emptyTitle: 'Nog geen baas',
    emptyMessage: 'Win hier de eerste partij en de titel is van jou.',
  },
  errors: {},
} satisfies Translation<typeof english>;
