import type english from '../en/reservations';
import type {Translation} from '../types';

export default {
  chooseDate: 'Kies een datum',
  closedDay: '{{day}}, gesloten',
  reserve: {
    title: 'Baan reserveren',
    subtitle: '{{club}} · {{minutes}} min per keer',
    freeCount: {
      one: '{{count}} vrij',
      other: '{{count}} vrij',
    },
    courtFull: 'Vol',
    courtBlocked: 'Deze dag niet beschikbaar',
    slot: {
      free: '{{court}}, {{time}}',
      taken: '{{court}}, {{time}}, bezet',
      own: '{{court}}, {{time}}, van jou',
    },
    unavailable: 'Reserveren kan niet',
    chooseSlot: 'Kies een tijd',
    action: 'Reserveer {{court}} · {{time}}',
    offline: 'Je bent offline. Reserveren kan alleen met verbinding.',
    limit: 'Je hebt hier al twee reserveringen, en dat is het maximum.',
    status: {
      closed: 'Op deze dag gesloten',
      blocked: 'Geblokkeerd door de club',
      full: 'Helemaal volgeboekt',
      ended: 'Vandaag geen tijden meer',
    },
    nextFree: 'Eerste vrije baan: {{day}} om {{time}}.',
    nothingFree: 'De komende twee weken is er niets vrij. Kijk morgen nog eens.',
    goToSlot: 'Kies {{time}}',
    confirmTitle: 'Deze baan reserveren?',
    confirm: 'Reservering bevestigen',
    cancellable:
      'Annuleren kan tot twee uur van tevoren. Je krijgt een bevestiging per e-mail, voor in je agenda.',
    notCancellable: 'Dit begint binnen twee uur, dus annuleren kan niet meer.',
    takenTitle: 'Net door een ander geboekt',
    takenAlternative: 'Iemand was je net voor. {{court}} is op die tijd nog vrij.',
    takenEverywhere: 'Iemand was je net voor, en op die tijd is geen andere baan vrij.',
    takeAlternative: 'Reserveer {{court}}',
    otherTime: 'Kies een andere tijd',
    reserved: 'Je baan is gereserveerd',
  },
  list: {
    title: 'Mijn reserveringen',
    upcoming: 'Gepland',
    past: 'Eerder',
    empty: {
      upcoming: {
        title: 'Geen baan gereserveerd',
        message:
          'Clubs waar je kunt reserveren hebben een knop Reserveren. Zoek er een op de kaart.',
      },
      past: {
        title: 'Nog niets te zien',
        message: 'Reserveringen komen hier te staan als ze voorbij zijn of als je ze annuleert.',
      },
    },
    findClub: 'Zoek een club',
    directions: 'Route',
    bookAgain: 'Opnieuw reserveren',
    cancel: 'Annuleren',
    cancelLabel: 'Annuleer {{time}}',
    tooLate: 'Annuleren kon tot twee uur voor aanvang.',
    cancelledBy: {
      player: 'Door jou geannuleerd',
      board: 'Geannuleerd door de club',
      operator: 'Geannuleerd: locatie gesloten',
    },
    offline: 'Je bent offline. Annuleren kan alleen met verbinding.',
  },
  cancel: {
    title: 'Deze reservering annuleren?',
    confirm: 'Reservering annuleren',
    keep: 'Laten staan',
    done: 'Reservering geannuleerd',
  },
  errors: {
    reservations_disabled: 'Bij deze club kun je op dit moment niet reserveren.',
    date_out_of_range: 'Je kunt reserveren van vandaag tot 14 dagen vooruit.',
    slot_started: 'Dit tijdvak is al begonnen. Kies een later tijdvak.',
    slot_unavailable: 'De club heeft de tijden gewijzigd. Kies opnieuw.',
    court_not_reservable: 'Deze baan is niet meer te reserveren. Kies een andere.',
    date_blocked: 'De club heeft deze baan net geblokkeerd voor die dag.',
    reservation_limit_reached: 'Je hebt al twee reserveringen bij deze club.',
    cancellation_closed: 'Dit begint binnen twee uur en kan niet meer worden geannuleerd.',
  },
} satisfies Translation<typeof english>;
