import type english from '../en/profile';
import type {Translation} from '../types';

export default {
  title: 'Profil',
  rating: 'Niveau de jeu {{rating}}',
  editName: 'Modifier le nom',
  nameSaved: 'Nom enregistré',
  reservations: 'Mes réservations',
  stickers: 'Autocollants de terrain',
  club: 'Espace club',
  settings: 'Réglages',
  language: 'Langue',
  theme: 'Thème',
  followPhone: 'Comme le téléphone',
  themes: {
    dark: 'Sombre',
    light: 'Clair',
  },
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter ?',
  signOutMessage:
    'Vos parties restent dans votre compte. Vous pourrez vous reconnecter avec un code par e-mail.',
  unsentEnds: {
    one: '{{count}} mène n’a pas encore été envoyée. Elle sera perdue si vous vous déconnectez.',
    other:
      '{{count}} mènes n’ont pas encore été envoyées. Elles seront perdues si vous vous déconnectez.',
  },
  privacy: 'Confidentialité',
  export: 'Exporter mes données',
  notifications: {
    title: 'Notifications',
    offline: 'Il faut une connexion pour modifier ces réglages.',
    explanation: 'Chaque Buzz arrive dans vos messages, quels que soient ces réglages.',
  },
  switches: {
    pushEnabled: {
      title: 'Notifications de Buzz',
      description: 'Affichées quand Carreau est ouvert.',
    },
    buzzEmailEnabled: {
      title: 'Buzz par e-mail',
      description: 'Quand un Buzz n’a pas atteint votre téléphone après une minute.',
    },
    checkInsFriendsOnly: {
      title: 'Montrer ma présence à mes amis seulement',
      description: 'Les autres ne voient que le nombre de joueurs.',
    },
  },
  deletion: {
    title: 'Supprimer le compte',
    action: 'Supprimer mon compte',
    removed: 'Ce qui est supprimé',
    kept: 'Ce qui reste',
    identity: {
      title: 'Votre profil',
      description: 'Nom, adresse e-mail, adresses de livraison et niveau de jeu.',
    },
    social: {
      title: 'Amis et Buzz',
      description: 'Vos amis, vos Buzz et vos réponses.',
    },
    activity: {
      title: 'Réservations et classements',
      description: 'Votre présence aussi. Une partie en cours est abandonnée.',
    },
    games: {
      title: 'Parties jouées',
      description: 'Les autres joueurs les gardent, avec la mention « Ancien joueur ».',
    },
    shared: {
      title: 'Lieux et groupes',
      description:
        'Les lieux que vous avez ajoutés restent sur la carte. Vos groupes passent à un autre membre.',
    },
    offline: 'Il faut une connexion pour supprimer votre compte.',
    confirmTitle: 'Supprimer définitivement votre compte ?',
    confirmMessage:
      'Le compte {{email}} sera supprimé sans retour possible. Les parties et les lieux restent, sans votre nom.',
    confirm: 'Supprimer définitivement',
    done: 'Votre compte a été supprimé',
  },
  about: {
    title: 'À propos de Carreau',
    version: 'Version {{version}}',
    meaning: 'Le carreau est le tir parfait : votre boule chasse l’autre et prend sa place.',
    privacy:
      'Votre position sert à trouver des terrains et à signaler votre présence. Elle n’est jamais enregistrée.',
    credits: 'Données et crédits',
    places: 'Noms de lieux',
    placesCredit: 'GeoNames, CC BY 4.0 ; données filtrées',
    postcodes: 'Codes postaux',
    postcodesCredit:
      'This product includes GeoLite2 data created by MaxMind, available from https://www.maxmind.com. CC BY-SA 4.0 ; données filtrées et agrégées',
    map: 'Carte',
    mapCredit: '© Mapbox, © les contributeurs d’OpenStreetMap',
    typeface: 'Police et icônes',
    typefaceCredit: 'Nunito (SIL Open Font License), Ionicons (MIT)',
  },
  errors: {},
} satisfies Translation<typeof english>;
