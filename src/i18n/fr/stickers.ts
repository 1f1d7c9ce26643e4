import type english from '../en/stickers';
import type {Translation} from '../types';

export default {
  title: 'Autocollants de terrain',
  introductionTitle: 'Donnez un code à votre terrain',
  introduction: 'Avec un autocollant sur place, un seul scan suffit pour lancer une partie.',
  steps: {
    request: {
      title: 'Demandez-les gratuitement',
      detail: 'Chez vous sous 5 jours ouvrables',
    },
    attach: {
      title: 'Collez-en un par terrain',
      detail: 'Sur un poteau, un banc ou un tableau, avec l’accord du propriétaire',
    },
    link: {
      title: 'Scannez-le et choisissez le terrain',
      detail: 'Une seule fois suffit',
    },
  },
  alreadyHaveOne: 'J’ai déjà un autocollant',
  scanSticker: 'Scanner un autocollant',
  scanHint: 'Associez-le à son terrain',
  ownRequests: 'Vos demandes',
  stickerCount: {
    one: '{{count}} autocollant',
    other: '{{count}} autocollants',
  },
  status: {
    requested: 'Demandé',
    shipped: 'Expédié',
    delivered: 'Livré',
  },
  expected: 'Prévu sous 5 jours ouvrables, au plus tard le {{date}}.',
  delayed: 'Cela prend plus de temps que prévu. Vous recevrez un e-mail dès l’envoi.',
  shippedOn: 'Envoyé le {{date}}.',
  linkedCount: 'Associés : {{linkedCount}} sur {{quantity}}',
  limitReached:
    'Vous avez fait 3 demandes en 30 jours. Prochaine demande possible le {{date}} à {{time}}.',
  request: {
    title: 'Demander des autocollants',
    quantity: 'Nombre d’autocollants',
    terms: 'Gratuit, et prévu sous 5 jours ouvrables.',
    address: 'Adresse de livraison',
    recipientName: 'Nom du destinataire',
    street: 'Rue',
    houseNumber: 'Numéro',
    houseNumberInvalid: 'Commencez par le numéro, comme 12-A ou 7 bte 3.',
    checkAddress: 'Vérifiez l’adresse.',
    submit: 'Envoyer la demande',
    offline: 'Vous êtes hors ligne. Une demande nécessite une connexion.',
    sent: 'Votre demande est envoyée',
  },
  link: {
    title: 'Associer l’autocollant',
    chooseLocation: 'Où se trouve cet autocollant ?',
    register: 'Absent de la liste ? Ajoutez le lieu',
    chooseCourt: 'Quel terrain ?',
    permanent: 'Seule l’équipe Carreau peut annuler l’association.',
    confirm: 'Associer : {{court}}',
    selectCourt: 'Choisissez un terrain',
    locating: 'Recherche de votre position',
    tooFar: 'Vous êtes à {{distance}}. Associez cet autocollant à moins de {{range}} du lieu.',
    offline: 'Vous êtes hors ligne. L’association nécessite une connexion.',
    linkedTitle: 'Autocollant associé',
    linked: 'Quiconque le scanne lance désormais une partie sur ce terrain.',
    takenTitle: 'Déjà associé',
    startGame: 'Lancer une partie ici',
    openCourt: 'Voir son terrain',
  },
  errors: {
    sticker_already_linked: 'Quelqu’un vient d’associer cet autocollant à un terrain.',
  },
} satisfies Translation<typeof english>;
