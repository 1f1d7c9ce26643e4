import type english from '../en/history';
import type {Translation} from '../types';

export default {
  segments: {
    games: 'Parties',
    stats: 'Statistiques',
  },
  offline: 'Vous êtes hors ligne. Voici ce que votre téléphone a gardé.',
  refreshFailed: 'La mise à jour a échoué.',
  gameCount: {
    one: '{{count}} partie',
    other: '{{count}} parties',
  },
  boss: 'Boss',
  empty: {
    title: 'Lancez votre première partie',
    message: 'Scannez le code d’un terrain. Vos scores et votre niveau s’afficheront ici.',
    action: 'Scanner un terrain',
  },
  games: {
    filter: 'Filtrer par lieu',
    allLocations: 'Tous les lieux',
    results: {
      won: 'Gagnée',
      lost: 'Perdue',
      abandoned: 'Abandonnée',
    },
    against: 'Contre {{names}}',
    with: 'Avec {{names}}',
    ratingChange: 'niveau {{change}}',
    olderOffline: 'Les parties plus anciennes se chargeront une fois en ligne.',
    olderFailed: 'Les parties plus anciennes ne se sont pas chargées.',
  },
  stats: {
    emptyTitle: 'Terminez une partie',
    emptyMessage: 'Votre niveau de jeu démarre à {{rating}} et évolue à chaque partie.',
    rating: 'Niveau de jeu',
    thisMonth: '{{change}} ce mois-ci',
    chart:
      'Courbe de votre niveau : de {{first}} le {{firstDate}} à {{last}} le {{lastDate}}. Point le plus bas {{lowest}}, le plus haut {{highest}}.',
    games: 'Parties',
    won: 'Gagnées',
    percentage: '{{value}} %',
    pointsPerEnd: 'Points par mène',
    ranks: 'Votre classement',
    rank: 'n° {{rank}}',
  },
  leaderboard: {
    winCount: {
      one: '{{count}} victoire',
      other: '{{count}} victoires',
    },
    pointCount: {
      one: '{{count}} point',
      other: '{{count}} points',
    },
    rank: 'Rang {{rank}}',
    showAll: 'Afficher les {{count}}',
    showFewer: 'Afficher moins',
    pointsToPass: {
      one: 'Encore {{count}} point pour dépasser {{name}}',
      other: 'Encore {{count}} points pour dépasser {{name}}',
    },
    ownBoss: 'Ici, le boss, c’est vous. Gardez votre place !',
    notRanked: 'Terminez une partie ici pour entrer au classement.',
    scoring: '1 point par partie, et 3 de plus par victoire.',
    emptyTitle: 'Pas encore de boss',
    emptyMessage: 'Gagnez la première partie ici et le titre est à vous.',
  },
  errors: {},
} satisfies Translation<typeof english>;
