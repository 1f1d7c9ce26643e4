import type english from '../en/location';
import type {Translation} from '../types';

export default {
  surfaces: {
    gravel: 'Gravier',
    sand: 'Sable',
    other: 'Autre',
  },
  otherSurface: 'Autre surface',
  club: 'Club',
  reservationsAvailable: 'Réservation possible',
  reservations: 'Réservations',
  noReservations: 'Sans réservation',
  startGame: 'Jouer',
  directions: 'Itinéraire',
  openDirections: 'Ouvrir l’itinéraire',
  buzz: 'Buzz',
  reserve: 'Réserver',
  leaderboard: 'Classement',
  hereNow: {
    one: '{{count}} joueur sur place',
    other: '{{count}} joueurs sur place',
  },
  otherPlayers: {
    one: '{{count}} autre',
    other: '{{count}} autres',
  },
  friendsOnly: 'Visibles par leurs amis uniquement',
  nobodyHere: 'Personne sur place',
  nobodyHereHint: 'Signalez votre présence pour attirer d’autres joueurs.',
  since: 'Depuis {{time}}',
  source: 'Source : {{credit}}',
  shareMessage: 'Pour une pétanque\u00a0: {{name}}, {{address}}. {{url}}',
  edit: 'Modifier le lieu',
  checkIn: {
    action: 'Je suis là',
    checkOut: 'Je pars',
    checkedOut: 'Votre départ est enregistré',
    offline: 'Vous êtes hors ligne. Il faut du réseau pour signaler votre présence.',
    active: 'Vous êtes sur place · encore {{duration}}',
    replaces: 'Cela met fin à votre présence ailleurs ({{name}}).',
    locatingTitle: 'Recherche de votre position…',
    locatingMessage: 'C’est plus rapide à ciel ouvert.',
    successTitle: 'Vous êtes sur place',
    successMessage:
      '{{name}}\u00a0: votre présence est affichée pendant {{duration}}, jusqu’à {{time}}.',
    distanceTitle: 'Vous êtes à {{distance}}',
    distanceMessage: 'Vous pourrez signaler votre présence à moins de {{range}} de {{name}}.',
    failedTitle: 'Présence non enregistrée',
  },
  position: {
    allow: 'Autoriser la localisation',
    permission_denied: {
      title: 'Carreau a besoin de votre position',
      message: 'Elle confirme que vous êtes sur le terrain. Elle n’est jamais enregistrée.',
    },
    permission_blocked: {
      title: 'La localisation est bloquée',
      message: 'Autorisez la localisation pour Carreau dans les réglages, puis réessayez.',
    },
    services_disabled: {
      title: 'La localisation est désactivée',
      message: 'Activez le service de localisation de votre téléphone, puis réessayez.',
    },
    inaccurate: {
      title: 'Activez la position exacte',
      message:
        'Votre téléphone ne donne qu’une position approximative. Autorisez la position exacte pour Carreau dans les réglages, ou sortez à l’air libre.',
    },
    mocked: {
      title: 'Votre position est simulée',
      message: 'Désactivez l’application qui modifie votre position, puis réessayez.',
    },
    timeout: {
      title: 'Cela a pris trop de temps',
      message:
        'Votre position reste introuvable. Éloignez-vous des arbres et des bâtiments, puis réessayez.',
    },
    unavailable: {
      title: 'Position indisponible',
      message:
        'Votre téléphone n’a pas de position récente. Patientez à ciel ouvert, puis réessayez.',
    },
  },
  report: {
    title: 'Signaler un problème',
    comment: 'Précisions (facultatif)',
    submit: 'Envoyer le signalement',
    sent: 'Merci. Nous allons vérifier.',
    reasons: {
      wrong_position: 'Le repère est mal placé',
      wrong_details: 'Les informations sont fausses',
      does_not_exist: 'Il n’y a pas de terrain ici',
      duplicate: 'Ce lieu figure en double',
      inappropriate: 'Le nom est inapproprié',
      other: 'Autre chose',
    },
  },
  form: {
    registerTitle: 'Enregistrer un lieu',
    step: '{{step}} sur 2',
    name: 'Nom',
    namePlaceholder: 'Parc, place ou club',
    addressHeading: 'Adresse',
    useMyPosition: 'Utiliser ma position',
    positionUsed: 'Le repère est à votre position.',
    addressPrefilled: {
      NL: 'Le repère est à votre position. Ajoutez la rue et les 2 lettres du code postal.',
      BE: 'Le repère est à votre position. Ajoutez la rue.',
    },
    country: 'Pays',
    address: 'Rue et numéro',
    postcode: 'Code postal',
    postcodeLetters: 'Ajoutez les 2 lettres, comme 1073\u00a0CZ, ou choisissez Belgique ci-dessus.',
    city: 'Localité',
    courtsHeading: 'Terrains',
    courtCount: 'Nombre de terrains',
    surface: 'Surface',
    isClub: 'C’est un club',
    isClubHint: 'Son comité peut demander les réservations séparément.',
    next: 'Suivant : placer le repère',
    pinTitle: 'Placez le repère',
    pinHint: 'Touchez la carte, ou maintenez et faites glisser le repère jusqu’aux terrains.',
    pinTilesFailed:
      'La carte ne s’est pas chargée. Réessayez, ou utilisez votre position sur le terrain.',
    confirmPin: 'Le repère est sur les terrains',
    confirmPinHint: 'Les joueurs se signalent à moins de 200 m.',
    save: 'Enregistrer le lieu',
    registered: '{{name}} est sur la carte',
    updated: 'Modifications enregistrées',
    offline: 'Vous êtes hors ligne. Il faut du réseau pour enregistrer un lieu.',
    duplicateTitle: 'Ce lieu existe-t-il déjà ?',
    duplicateMessage:
      'Un lieu existe déjà à moins de 50 m de votre repère. Un seul lieu, c’est un même classement pour tous.',
    saveAnyway: 'Enregistrer quand même',
  },
  editRefused:
    'Le comité du club gère désormais ce lieu. Demandez-lui la modification, ou signalez un problème.',
  errors: {
    location_hidden: 'Ce lieu ne figure plus sur la carte.',
    position_outside_region: 'Placez le repère en Belgique ou aux Pays-Bas.',
    location_limit_exceeded:
      'Vous avez ajouté 20 lieux aujourd’hui. Vous pourrez continuer demain.',
    report_limit_exceeded:
      'Vous avez envoyé beaucoup de signalements aujourd’hui. Réessayez demain.',
    courts_managed_by_club: 'Modifiez les terrains dans la gestion du club.',
  },
} satisfies Translation<typeof english>;
