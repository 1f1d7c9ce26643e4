import type english from '../en/stickers';
import type {Translation} from '../types';

export default {
  title: 'Baanstickers',
  introductionTitle: 'Geef je baan een code',
  introduction: 'Met een sticker bij de baan start iedereen een partij met één scan.',
  steps: {
    request: {
      title: 'Vraag ze gratis aan',
      detail: 'Binnen 5 werkdagen in je brievenbus',
    },
    attach: {
      title: 'Plak er één bij elke baan',
      detail: 'Op een paal, bank of scorebord, als de eigenaar het goed vindt',
    },
    link: {
      title: 'Scan hem en kies de baan',
      detail: 'Dat hoeft maar één keer',
    },
  },
  alreadyHaveOne: 'Ik heb al een sticker',
  scanSticker: 'Scan een sticker',
  scanHint: 'Koppel hem aan een baan',
  ownRequests: 'Je aanvragen',
  stickerCount: {
    one: '{{count}} sticker',
    other: '{{count}} stickers',
  },
  status: {
    requested: 'Aangevraagd',
    shipped: 'Verzonden',
    delivered: 'Bezorgd',
  },
  expected: 'Verwacht binnen 5 werkdagen, uiterlijk {{date}}.',
  delayed: 'Het duurt langer dan gepland. We mailen je zodra ze verzonden zijn.',
  shippedOn: 'Verstuurd op {{date}}.',
  linkedCount: '{{linkedCount}} van {{quantity}} gekoppeld',
  limitReached: 'Je hebt 3 aanvragen in 30 dagen gedaan. Vanaf {{date}}, {{time}} kan het weer.',
  request: {
    title: 'Stickers aanvragen',
    quantity: 'Aantal stickers',
    terms: 'Gratis, en verwacht binnen 5 werkdagen.',
    address: 'Bezorgadres',
    recipientName: 'Naam ontvanger',
    street: 'Straat',
    houseNumber: 'Huisnummer',
    houseNumberInvalid: 'Begin met het nummer, zoals 12-A of 7 bus 3.',
    checkAddress: 'Controleer het adres.',
    submit: 'Aanvraag versturen',
    offline: 'Je bent offline. Voor een aanvraag heb je verbinding nodig.',
    sent: 'Je stickers zijn aangevraagd',
  },
  link: {
    title: 'Sticker koppelen',
    chooseLocation: 'Waar hangt deze sticker?',
    register: 'Niet gevonden? Voeg de locatie toe',
    chooseCourt: 'Welke baan?',
    permanent: 'Alleen Carreau kan een koppeling ongedaan maken.',
    confirm: 'Koppel aan {{court}}',
    selectCourt: 'Kies een baan',
    locating: 'Je positie bepalen',
    tooFar: 'Je bent er {{distance}} vandaan. Koppelen kan binnen {{range}}.',
    offline: 'Je bent offline. Voor het koppelen heb je verbinding nodig.',
    linkedTitle: 'Sticker gekoppeld',
    linked: 'Wie hem scant, start nu een partij op deze baan.',
    takenTitle: 'Al gekoppeld',
    startGame: 'Start hier een partij',
    openCourt: 'Ga naar de baan',
  },
  errors: {
    sticker_already_linked: 'Iemand heeft deze sticker net aan een baan gekoppeld.',
  },
} satisfies Translation<typeof english>;
