import type english from '../en/profile';
import type {Translation} from '../types';

export default {
  title: 'Profiel',
  rating: 'Speelsterkte {{rating}}',
  editName: 'Naam wijzigen',
  nameSaved: 'Naam opgeslagen',
  reservations: 'Mijn reserveringen',
  stickers: 'Baanstickers',
  club: 'Clubbeheer',
  settings: 'Instellingen',
  language: 'Taal',
  theme: 'Thema',
  followPhone: 'Zoals telefoon',
  themes: {
    dark: 'Donker',
    light: 'Licht',
  },
  signOut: 'Uitloggen',
  signOutTitle: 'Uitloggen?',
  signOutMessage:
    'Je partijen blijven in je account. Je kunt opnieuw inloggen met een code per e-mail.',
  unsentEnds: {
    one: '{{count}} mène is nog niet verstuurd. Als je nu uitlogt, gaat die verloren.',
    other: '{{count}} mènes zijn nog niet verstuurd. Als je nu uitlogt, gaan die verloren.',
  },
  privacy: 'Privacy',
  export: 'Mijn gegevens exporteren',
  notifications: {
    title: 'Meldingen',
    offline: 'Voor het wijzigen heb je verbinding nodig.',
    explanation: 'Elke Buzz komt in je inbox, wat je hier ook kiest.',
  },
  switches: {
    pushEnabled: {
      title: 'Buzz-meldingen',
      description: 'Verschijnen zolang Carreau open is.',
    },
    buzzEmailEnabled: {
      title: 'Buzz per e-mail',
      description: 'Als een Buzz je telefoon na een minuut niet heeft bereikt.',
    },
    checkInsFriendsOnly: {
      title: 'Toon mijn check-ins alleen aan vrienden',
      description: 'Anderen zien alleen hoeveel spelers er zijn.',
    },
  },
  deletion: {
    title: 'Account verwijderen',
    action: 'Verwijder mijn account',
    removed: 'Dit verdwijnt',
    kept: 'Dit blijft',
    identity: {
      title: 'Je profiel',
      description: 'Naam, e-mailadres, bezorgadressen en speelsterkte.',
    },
    social: {
      title: 'Vrienden en Buzzes',
      description: 'Je vriendschappen, je Buzzes en je antwoorden.',
    },
    activity: {
      title: 'Reserveringen en ranglijsten',
      description: 'Ook je check-in. Een lopende partij wordt afgebroken.',
    },
    games: {
      title: 'Gespeelde partijen',
      description: 'Andere spelers houden ze, met jou als “Oud-speler”.',
    },
    shared: {
      title: 'Locaties en groepen',
      description:
        'Locaties die je toevoegde blijven op de kaart. Je groepen gaan naar een ander lid.',
    },
    offline: 'Voor het verwijderen heb je verbinding nodig.',
    confirmTitle: 'Je account definitief verwijderen?',
    confirmMessage:
      'Je verwijdert {{email}} en dat kan niet ongedaan worden gemaakt. Partijen en locaties blijven, zonder je naam.',
    confirm: 'Definitief verwijderen',
    done: 'Je account is verwijderd',
  },
  about: {
    title: 'Over Carreau',
    version: 'Versie {{version}}',
    meaning:
      'Een carreau is het perfecte schot: jouw boule tikt de andere weg en blijft op die plek liggen.',
    privacy:
      'Je positie wordt gebruikt om banen te vinden en in te checken. Ze wordt nooit bewaard.',
    credits: 'Gegevens en bronnen',
    places: 'Plaatsnamen',
    placesCredit: 'GeoNames, CC BY 4.0; gefilterd',
    postcodes: 'Postcodes',
    postcodesCredit:
      'This product includes GeoLite2 data created by MaxMind, available from https://www.maxmind.com. CC BY-SA 4.0; gefilterd en samengevoegd',
    map: 'Kaart',
    mapCredit: '© Mapbox, © OpenStreetMap-bijdragers',
    typeface: 'Lettertype en iconen',
    typefaceCredit: 'Nunito (SIL Open Font License), Ionicons (MIT)',
  },
  errors: {},
} satisfies Translation<typeof english>;
