import type english from '../en/profile';
import type {Translation} from '../types';

export default {
  title: 'Profil',
  rating: 'Niveau de jeu {{rating}}',
  editName: 'Modifier le nom',
  nameSaved: 'Nom enregistré',
  reservations: 'Mes réservations',
  stickers: 'Autocollants de terrain',
  club: 'Gestion du club',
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
