import type english from '../en/reservations';
import type {Translation} from '../types';

export default {
  chooseDate: 'Choisir une date',
  closedDay: '{{day}}, fermé',
  reserve: {
    title: 'Réserver un terrain',
    subtitle: '{{club}} · créneaux de {{minutes}} min',
    freeCount: {
      one: '{{count}} libre',
      other: '{{count}} libres',
    },
    courtFull: 'Complet',
    courtBlocked: 'Indisponible ce jour',
    slot: {
      free: '{{court}}, {{time}}',
      taken: '{{court}}, {{time}}, pris',
      own: '{{court}}, {{time}}, à vous',
    },
    unavailable: 'Réservation impossible',
    chooseSlot: 'Choisissez une heure',
    action: 'Réserver {{court}} · {{time}}',
    offline: 'Vous êtes hors ligne. Il faut une connexion pour réserver.',
    limit: 'Vous avez déjà deux réservations ici, soit le maximum.',
    status: {
      closed: 'Fermé ce jour-là',
      blocked: 'Bloqué par le club',
      full: 'Tout est réservé',
      ended: 'Plus de créneau aujourd’hui',
    },
    nextFree: 'Prochain créneau : {{day}} à {{time}}.',
    nothingFree: 'Rien n’est libre dans les deux semaines à venir. Revenez demain.',
    goToSlot: 'Choisir {{time}}',
    confirmTitle: 'Réserver ce terrain ?',
    confirm: 'Confirmer la réservation',
    cancellable:
      'Vous pouvez annuler jusqu’à deux heures avant. Vous recevrez une confirmation par e-mail, pour votre agenda.',
    notCancellable:
      'Ce créneau commence dans moins de deux heures : vous ne pourrez pas l’annuler.',
    takenTitle: 'Ce créneau vient d’être pris',
    takenAlternative: 'Quelqu’un vous a devancé. {{court}} est encore libre à cette heure.',
    takenEverywhere: 'Quelqu’un vous a devancé, et aucun autre terrain n’est libre à cette heure.',
    takeAlternative: 'Réserver {{court}}',
    otherTime: 'Choisir une autre heure',
    reserved: 'Votre terrain est réservé',
  },
  list: {
    title: 'Mes réservations',
    upcoming: 'À venir',
    past: 'Passées',
    empty: {
      upcoming: {
        title: 'Aucun terrain réservé',
        message:
          'Les clubs qui acceptent les réservations ont un bouton Réserver. Trouvez-en un sur la carte.',
      },
      past: {
        title: 'Rien pour l’instant',
        message: 'Vos réservations arrivent ici une fois passées ou annulées.',
      },
    },
    findClub: 'Trouver un club',
    directions: 'Itinéraire',
    bookAgain: 'Réserver à nouveau',
    cancel: 'Annuler',
    cancelLabel: 'Annuler {{time}}',
    tooLate: 'L’annulation était possible jusqu’à deux heures avant.',
    cancelledBy: {
      player: 'Annulée par vous',
      board: 'Annulée par le club',
      operator: 'Annulée : lieu fermé',
    },
    offline: 'Vous êtes hors ligne. Il faut une connexion pour annuler.',
  },
  cancel: {
    title: 'Annuler cette réservation ?',
    confirm: 'Annuler la réservation',
    keep: 'La garder',
    done: 'Réservation annulée',
  },
  errors: {
    reservations_disabled: 'Ce club n’accepte pas de réservations pour le moment.',
    date_out_of_range: 'Vous pouvez réserver jusqu’à 14 jours à l’avance.',
    slot_started: 'Ce créneau a déjà commencé. Choisissez-en un autre.',
    slot_unavailable: 'Le club a modifié ses horaires. Choisissez un autre créneau.',
    court_not_reservable: 'Ce terrain n’est plus réservable. Choisissez-en un autre.',
    date_blocked: 'Le club vient de bloquer ce terrain pour ce jour.',
    reservation_limit_reached: 'Vous avez déjà deux réservations dans ce club.',
    cancellation_closed:
      'Ce créneau commence dans moins de deux heures et ne peut plus être annulé.',
  },
} satisfies Translation<typeof english>;
