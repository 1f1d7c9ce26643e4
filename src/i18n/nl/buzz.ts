import type english from '../en/buzz';
import type {Translation} from '../types';

export default {
  segments: {
    inbox: 'Inbox',
    friends: 'Vrienden',
    groups: 'Groepen',
  },
  offline: 'Offline. Dit kan verouderd zijn.',
  empty: {
    title: 'Tijd voor een partij?',
    withFriends: 'Stuur je vrienden een Buzz. Hun antwoorden en hun eigen Buzzes zie je hier.',
    withoutFriends:
      'Met een Buzz laat je vrienden weten dat het tijd is om te spelen. Voeg eerst een vriend toe.',
  },
  defaultMessage: 'Zin in een partij?',
  notificationTitle: '{{name}} wil spelen',
  unread: 'Ongelezen',
  past: 'Voorbij',
  youTo: 'Aan {{names}}',
  senderToGroup: '{{name}} in {{group}}',
  others: '{{total}} anderen',
  again: 'Opnieuw buzzen',
  back: 'Buzz terug',
  openLocation: 'Bekijk locatie',
  reply: {
    join: 'Ik doe mee',
    cant: 'Kan niet',
  },
  changeReply: 'Wijzig',
  ownReply: {
    join: 'Je doet mee',
    cant: 'Je kunt niet',
  },
  pastReply: {
    join: 'Je had toegezegd',
    cant: 'Je kon niet',
  },
  replySummary: {
    join: {
      one: '{{names}} doet mee',
      other: '{{names}} doen mee',
    },
    cant: {
      one: '{{names}} kan niet',
      other: '{{names}} kunnen niet',
    },
    none: {
      one: '{{names}} heeft niet geantwoord',
      other: '{{names}} hebben niet geantwoord',
    },
  },
  replySections: {
    join: 'Doen mee',
    cant: 'Kunnen niet',
    none: 'Geen antwoord',
  },
  missing: {
    title: 'Deze Buzz is er niet',
    message: 'Hij is naar een ander account gestuurd, of de afzender heeft Carreau verlaten.',
  },
  notice: {
    cancelled: 'Je reservering op {{date}} om {{time}} ({{court}}) is geannuleerd.',
    locationHidden: 'Deze locatie is niet meer beschikbaar in Carreau.',
    reason: 'Reden: {{reason}}',
  },
  permission: {
    ask: 'Krijg een melding als een vriend wil spelen.',
    turnOn: 'Zet aan',
    blocked: 'Meldingen staan uit op deze telefoon.',
  },
  new: {
    title: 'Nieuwe Buzz',
    message: 'Bericht (optioneel)',
    location: 'Locatie',
    time: 'Tijd',
    day: 'Dag',
    optional: 'Optioneel',
    chooseLocation: 'Waar wil je spelen?',
    clearLocation: 'Locatie wissen',
    clearTime: 'Tijd wissen',
    recipients: 'Naar wie?',
    chooseRecipients: 'Kies ontvangers',
    send: {
      one: 'Stuur naar {{count}} speler',
      other: 'Stuur naar {{count}} spelers',
    },
    remaining: {
      one: 'Je kunt vandaag nog {{count}} Buzz sturen.',
      other: 'Je kunt vandaag nog {{count}} Buzzes sturen.',
    },
    offline: 'Voor een Buzz heb je verbinding nodig.',
    sent: 'Buzz verstuurd',
  },
  errors: {
    buzz_limit_reached: 'Je hebt de 20 Buzzes van vandaag verstuurd. Na middernacht kan het weer.',
    too_many_recipients: 'Een Buzz kan naar maximaal 50 spelers. Kies er minder.',
    no_recipients: 'Deze Buzz kan geen van deze spelers bereiken. Kies iemand anders.',
    recipient_not_allowed: 'Iemand die je koos is geen vriend of groepslid meer.',
    buzz_time_past: 'Dat tijdstip is voorbij. Kies een later moment.',
    buzz_time_too_distant: 'Kies een dag binnen de komende 60 dagen.',
    buzz_expired: 'Deze Buzz is voorbij, dus je kunt niet meer antwoorden.',
  },
} satisfies Translation<typeof english>;
