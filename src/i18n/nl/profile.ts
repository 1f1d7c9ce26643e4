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
