import type english from '../en/buzz';
import type {Translation} from '../types';

export default {
  segments: {
    inbox: 'Messages',
    friends: 'Amis',
    groups: 'Groupes',
  },
  offline: 'Hors ligne. Liste non actualisée.',
  empty: {
    title: 'Envie de jouer ?',
    withFriends: 'Envoyez un Buzz à vos amis. Leurs réponses et leurs Buzz apparaîtront ici.',
    withoutFriends: 'Un Buzz prévient vos amis qu’il est temps de jouer. Ajoutez d’abord un ami.',
  },
  defaultMessage: 'Une petite partie ?',
  notificationTitle: '{{name}} propose une partie',
  unread: 'Non lu',
  past: 'Passé',
  youTo: 'Envoyé à {{names}}',
  senderToGroup: '{{name}} dans {{group}}',
  others: '{{total}} autres',
  again: 'Renvoyer ce Buzz',
  back: 'Proposer une partie',
  openLocation: 'Voir le lieu',
  reply: {
    join: 'Je viens',
    cant: 'Pas dispo',
  },
  changeReply: 'Modifier',
  ownReply: {
    join: 'Vous venez',
    cant: 'Vous ne venez pas',
  },
  pastReply: {
    join: 'Vous aviez accepté',
    cant: 'Vous aviez décliné',
  },
  replySummary: {
    join: {
      one: '{{names}} vient',
      other: '{{names}} viennent',
    },
    cant: {
      one: '{{names}} ne peut pas',
      other: '{{names}} ne peuvent pas',
    },
    none: {
      one: '{{names}} n’a pas répondu',
      other: '{{names}} n’ont pas répondu',
    },
  },
  replySections: {
    join: 'Présents',
    cant: 'Absents',
    none: 'Sans réponse',
  },
  missing: {
    title: 'Ce Buzz est introuvable',
    message: 'Il a été envoyé à un autre compte, ou son auteur a quitté Carreau.',
  },
  notice: {
    cancelled: 'Votre réservation du {{date}} à {{time}} ({{court}}) a été annulée.',
    locationHidden: 'Ce lieu n’est plus disponible dans Carreau.',
    reason: 'Motif : {{reason}}',
  },
  permission: {
    ask: 'Recevez une notification quand un ami veut jouer.',
    turnOn: 'Activer',
    blocked: 'Les notifications sont désactivées sur ce téléphone.',
  },
  new: {
    title: 'Nouveau Buzz',
    message: 'Message (facultatif)',
    location: 'Lieu',
    time: 'Heure',
    day: 'Jour',
    optional: 'Facultatif',
    chooseLocation: 'Où voulez-vous jouer ?',
    clearLocation: 'Retirer le lieu',
    clearTime: 'Retirer l’heure',
    recipients: 'À qui ?',
    chooseRecipients: 'Choisissez des joueurs',
    send: {
      one: 'Envoyer à {{count}} joueur',
      other: 'Envoyer à {{count}} joueurs',
    },
    remaining: {
      one: 'Il vous reste {{count}} Buzz aujourd’hui.',
      other: 'Il vous reste {{count}} Buzz aujourd’hui.',
    },
    offline: 'Il faut une connexion pour envoyer un Buzz.',
    sent: 'Buzz envoyé',
  },
  errors: {
    buzz_limit_reached: 'Vous avez envoyé vos 20 Buzz du jour. Réessayez après minuit.',
    too_many_recipients: 'Un Buzz peut être envoyé à 50 joueurs au plus. Choisissez-en moins.',
    no_recipients: 'Ce Buzz ne peut atteindre aucun de ces joueurs. Choisissez-en un autre.',
    recipient_not_allowed:
      'L’un des joueurs choisis ne fait plus partie de vos amis ni de vos groupes.',
    buzz_time_past: 'Cette heure est passée. Choisissez-en une autre.',
    buzz_time_too_distant: 'Choisissez une date dans les 60 prochains jours.',
    buzz_expired: 'Ce Buzz est passé : vous ne pouvez plus répondre.',
  },
} satisfies Translation<typeof english>;
