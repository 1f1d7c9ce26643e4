import type english from '../en/signIn';
import type {Translation} from '../types';

export default {
  tagline: 'Trouvez un terrain de pétanque, comptez les points et devenez le boss de la place.',
  emailLabel: 'Adresse e-mail',
  emailPlaceholder: 'vous@exemple.be',
  emailInvalid: 'Saisissez une adresse e-mail, comme vous@exemple.be.',
  sendCode: 'Recevoir un code',
  noPassword: 'Aucun mot de passe requis.',
  readRules: 'Lire les règles',
  offline:
    'Vous êtes hors ligne. Il faut du réseau pour se connecter ; les règles restent disponibles.',
  codeTitle: 'Consultez votre messagerie',
  codeMessage: 'Nous avons envoyé un code à six chiffres à {{email}}. Il est valable 10 minutes.',
  codeLabel: 'Code à six chiffres',
  submitCode: 'Se connecter',
  resend: 'Renvoyer un code',
  resendIn: 'Nouveau code dans {{seconds}}\u00a0s',
  resent: 'Un nouveau code est en route.',
  tooManyRequests: 'Vous avez déjà demandé plusieurs codes. Réessayez dans {{duration}}.',
  nameTitle: 'Comment vous appeler ?',
  nameMessage: 'Les autres joueurs verront ce nom sur le terrain et dans les classements.',
  nameLabel: 'Nom de joueur',
  submitName: 'Trouver un terrain',
  useOtherAddress: 'Utiliser une autre adresse',
  errors: {
    code_invalid: 'Ce code est incorrect. Vérifiez le dernier e-mail reçu.',
    code_expired: 'Ce code a expiré. Demandez-en un nouveau.',
    code_attempts_exceeded: 'Trop d’essais incorrects. Demandez un nouveau code.',
    mail_unavailable:
      'Nous n’avons pas pu envoyer l’e-mail. Vérifiez l’adresse ou réessayez dans un instant.',
  },
} satisfies Translation<typeof english>;
