export const landingMessages = {
  en: {
    open: 'Open in Carreau',
    install: 'Nothing happens? Install Carreau on this phone, then come back to this page.',
    court: 'Court',
    linked: 'Start a game on this court and keep the score together.',
    unlinkedHeading: 'Link this sticker',
    unlinked: 'This sticker has no court yet. Choose its court in the app.',
    unknownHeading: 'Not a court code',
    unknown: "We don't know this code. Scan the sticker again, or type its code in the app.",
    linkHeading: 'Continue in the app',
    invalidLinkHeading: "This link doesn't work",
    invalidLink: 'Check that you have the whole link.',
  },
  nl: {
    open: 'Openen in Carreau',
    install:
      'Gebeurt er niets? Installeer Carreau op deze telefoon en kom dan terug naar deze pagina.',
    court: 'Baan',
    linked: 'Start een partij op deze baan en houd samen de score bij.',
    unlinkedHeading: 'Koppel deze sticker',
    unlinked: 'Deze sticker heeft nog geen baan. Kies de baan in de app.',
    unknownHeading: 'Geen baancode',
    unknown: 'We kennen deze code niet. Scan de sticker opnieuw of typ de code in de app.',
    linkHeading: 'Ga verder in de app',
    invalidLinkHeading: 'Deze link werkt niet',
    invalidLink: 'Controleer of je de hele link hebt.',
  },
  fr: {
    open: 'Ouvrir dans Carreau',
    install:
      'Rien ne se passe\u00A0? Installez Carreau sur ce téléphone, puis revenez sur cette page.',
    court: 'Terrain',
    linked: 'Lancez une partie sur ce terrain et tenez le score ensemble.',
    unlinkedHeading: 'Associez cet autocollant',
    unlinked: 'Cet autocollant n’a pas encore de terrain. Choisissez-le dans l’application.',
    unknownHeading: 'Ce n’est pas un code de terrain',
    unknown:
      'Ce code est inconnu. Scannez à nouveau l’autocollant ou saisissez son code dans l’application.',
    linkHeading: 'Continuez dans l’application',
    invalidLinkHeading: 'Ce lien ne fonctionne pas',
    invalidLink: 'Vérifiez que le lien est complet.',
  },
};
