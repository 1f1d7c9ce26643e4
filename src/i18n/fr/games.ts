import type english from '../en/games';
import type {Translation} from '../types';

export default {
  team: 'Équipe {{team}}',
  score: 'Équipe A {{A}}, équipe B {{B}}',
  resume: 'Reprendre la partie',
  connecting: 'Connexion…',
  formats: {
    '1v1': 'Tête-à-tête',
    '2v2': 'Doublette',
    '3v3': 'Triplette',
  },
  play: {
    introductionTitle: 'Scannez et jouez',
    introduction: 'Chacun scanne le même code, et vous comptez ensemble.',
    scan: 'Scanner un terrain',
    instruction: 'Visez l’autocollant ou le code d’un joueur',
    torchOn: 'Allumer la lampe',
    torchOff: 'Éteindre la lampe',
    typeCode: 'Saisir le code',
    codeLabel: 'Code du terrain',
    codeHint: 'Les 12 caractères de l’autocollant.',
    codeInvalid: 'Un code de terrain compte 12 lettres et chiffres.',
    findCourt: 'Trouver le terrain',
    chooseLocation: 'Choisir un lieu',
    locationTitle: 'Où jouez-vous ?',
    cameraDenied: 'Carreau n’a pas accès à la caméra.',
    cameraFailed: 'La caméra n’a pas démarré.',
    allowCamera: 'Autoriser',
    offline: 'Vous êtes hors ligne. Il faut une connexion pour lancer une partie.',
  },
  courtCode: {
    unknownTitle: 'Ce n’est pas un code de terrain',
    unknown: 'Vérifiez les 12 caractères de l’autocollant ou scannez-le à nouveau.',
    tryAnother: 'Essayer un autre code',
    unlinkedTitle: 'Cet autocollant n’est pas encore associé',
    unlinked: 'Associez-le une fois à un terrain : chacun pourra le scanner pour y jouer.',
    link: 'Associer l’autocollant',
  },
  chooseCourt: {
    title: 'Choisir un terrain',
    instruction:
      'Les autres vous rejoignent en choisissant le même terrain ou en scannant votre code.',
  },
  openLobbies: {
    title: 'Ça va commencer',
    join: 'Rejoindre {{names}}',
  },
  lobby: {
    title: 'Nouvelle partie',
    timeLeft: '{{time}}',
    qrCode: 'Code QR pour rejoindre cette partie',
    invitation: 'Les autres scannent l’autocollant ou ce code.',
    format: 'Formule',
    teams: 'Équipes',
    balance: 'Équilibrer',
    rating: 'Niveau {{rating}}',
    noTeam: 'Sans équipe',
    moveTo: 'Mettre dans l’équipe {{team}}',
    sitOut: 'Ne pas faire jouer',
    remove: 'Retirer ce joueur',
    leave: 'Quitter',
    start: 'Commencer',
    waitingForPlayers: {
      one: 'En attente d’un joueur…',
      other: 'En attente de {{count}} joueurs…',
    },
    teamNeeds: {
      one: 'Il manque un joueur à l’équipe {{team}}',
      other: 'Il manque {{count}} joueurs à l’équipe {{team}}',
    },
    teamSurplus: {
      one: 'L’équipe {{team}} a un joueur de trop',
      other: 'L’équipe {{team}} a {{count}} joueurs de trop',
    },
    leftOut: {
      one: 'Un joueur sans équipe ne jouera pas',
      other: '{{count}} joueurs sans équipe ne joueront pas',
    },
    ready: 'Les équipes sont au complet',
    waitingForStart: '{{name}} va lancer la partie',
    reserved: 'Ce terrain est réservé jusqu’à {{time}}.',
    reservedByYou: 'Vous avez réservé ce terrain jusqu’à {{time}}.',
    disconnected: 'Pas de connexion. La partie pourra commencer dès son retour.',
    offline:
      'Vous rejoindrez la partie dès le retour de la connexion. Ensuite, vous pourrez compter les points sans réseau.',
    failedTitle: 'Impossible de rejoindre la partie',
    inGameTitle: 'Vous avez déjà une partie en cours',
    abandonAndJoin: 'Abandonner et rejoindre',
    expired: {
      title: 'Le temps est écoulé',
      message: 'Cette partie n’a pas commencé dans les 10 minutes.',
      action: 'Recommencer',
    },
    removed: {
      title: 'Vous ne participez pas à cette partie',
      message: 'On vous a retiré de la partie, ou elle a commencé sans vous.',
      action: 'Rejoindre à nouveau',
    },
  },
  bar: {
    live: 'Partie en cours',
    unsent: 'En attente d’envoi',
    conflict: 'Vérifiez le score',
  },
  live: {
    title: 'Mène {{index}}',
    live: 'Direct',
    jack: 'But à l’équipe {{team}}',
    toss: 'Tirage au sort',
    panel: {
      one: 'Équipe {{team}}, {{members}} : {{count}} point',
      other: 'Équipe {{team}}, {{members}} : {{count}} points',
    },
    teamScored: 'Équipe {{team}} marque',
    offline: 'Hors ligne.',
    keepScoring: 'Continuez à compter.',
    savedEnds: {
      one: '{{count}} mène enregistrée.',
      other: '{{count}} mènes enregistrées.',
    },
    winPending: 'L’équipe {{team}} gagne. Le résultat est en attente d’envoi.',
    abandonPending: 'Partie abandonnée. En attente d’envoi.',
    gameUnavailable:
      'Vos mènes sont enregistrées. Le score s’affichera dès le retour de la connexion.',
    speechOn: 'Annoncer le score',
    speechOff: 'Ne plus annoncer le score',
    saveFailed: 'Votre téléphone n’a pas pu l’enregistrer. Libérez de l’espace et réessayez.',
    undoNotAllowed: 'Seul le joueur qui a saisi cette mène ou lancé la partie peut l’effacer.',
  },
  ends: {
    title: 'Mènes',
    stored: 'Mène {{index}} : l’équipe {{team}} marque {{points}}',
    pending: 'Mène {{index}} : l’équipe {{team}} marque {{points}}, en attente d’envoi',
  },
  win: {
    title: 'L’équipe {{team}} gagne ?',
    limitTitle: '13 au maximum',
    limit: {
      one: 'Il ne manque que {{count}} point à l’équipe {{team}}.',
      other: 'Il ne manque que {{count}} points à l’équipe {{team}}.',
    },
    message: 'La partie se termine à {{A}} – {{B}}, et c’est définitif.',
    action: 'Marquer {{points}} et gagner',
  },
  undo: {
    last: 'Effacer la dernière mène',
    title: 'Effacer la mène {{index}} ?',
    message: 'L’équipe {{team}} a marqué {{points}}. Le score revient à {{A}}\u00a0–\u00a0{{B}}.',
    action: 'Effacer la mène {{index}}',
  },
  abandon: {
    title: 'Abandonner cette partie ?',
    message:
      'Elle s’arrête pour tous les joueurs. Elle reste dans l’historique et aucun niveau ne change.',
    action: 'Abandonner la partie',
    cancel: 'Continuer à jouer',
  },
  notices: {
    alreadyEntered: 'Cette mène était déjà saisie. Elle ne compte qu’une fois.',
    conflict: 'Vos mènes ne correspondent pas au score.',
    undoRefused: 'Cette mène n’a pas pu être effacée : la partie avait continué.',
    abandonRefused: 'La partie était déjà terminée : elle n’a pas été abandonnée.',
  },
  conflict: {
    review: 'Vérifier',
    live: {
      title: 'Les scores diffèrent',
      message:
        'Un autre joueur a déjà saisi un autre score. Cochez les mènes qui manquent ; les autres seront supprimées.',
    },
    finished: {
      title: 'La partie est déjà terminée',
      message: 'Son résultat est définitif : ces mènes ne peuvent plus être ajoutées.',
    },
    abandoned: {
      title: 'La partie a été abandonnée',
      message: 'Ces mènes ne peuvent plus être ajoutées.',
    },
    storedScore: {
      one: 'Score après {{count}} mène',
      other: 'Score après {{count}} mènes',
    },
    yourEnds: 'Sur votre téléphone',
    otherVersion: 'Déjà saisie : l’équipe {{team}} marque {{points}}',
    noOtherVersion: 'Personne d’autre n’a saisi cette mène',
    outcome: 'Le score passe à {{A}} – {{B}}',
    overLimit: '13 au maximum : décochez une mène.',
    add: {
      one: 'Ajouter {{count}} mène',
      other: 'Ajouter {{count}} mènes',
    },
    discard: {
      one: 'Supprimer ma mène',
      other: 'Supprimer mes {{count}} mènes',
    },
  },
  summary: {
    title: 'Partie',
    won: 'Vous avez gagné !',
    teamWon: 'L’équipe {{team}} a gagné',
    abandoned: 'Partie abandonnée',
    rating: 'Niveau',
    unrated: 'Une partie abandonnée ne modifie pas les niveaux.',
    notSaved:
      'Cette partie n’est pas sur votre téléphone. Elle s’ouvrira dès le retour de la connexion.',
    openHistory: 'Voir mes parties',
    rematch: 'Revanche',
    shareMessage:
      'Pétanque à {{location}} : {{namesA}} {{A}} – {{B}} {{namesB}}. Score tenu avec Carreau.',
  },
  errors: {
    unknown_code: 'Ce n’est pas un code de terrain.',
    already_in_game:
      'On ne joue qu’une partie à la fois. Reprenez la vôtre ou abandonnez-la pour rejoindre celle-ci.',
    lobby_full:
      'Cette partie compte déjà six joueurs. Choisissez un autre terrain, ou demandez à l’un d’eux de céder sa place.',
    lobby_expired: 'Cette partie n’est plus ouverte. Rejoignez à nouveau le terrain.',
    teams_incomplete: 'Les équipes ne correspondent pas encore à la formule.',
    not_creator: 'Seul le joueur qui a ouvert cette partie peut le faire.',
    not_in_game: 'Ce joueur ne participe plus à cette partie.',
  },
} satisfies Translation<typeof english>;
