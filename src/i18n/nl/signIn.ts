import type english from '../en/signIn';
import type {Translation} from '../types';

export default {
  tagline: 'Vind een jeu-de-boulesbaan, houd de score bij en word de baas van je plein.',
  emailLabel: 'E-mailadres',
  emailPlaceholder: 'jij@voorbeeld.nl',
  emailInvalid: 'Vul een e-mailadres in, zoals jij@voorbeeld.nl.',
  sendCode: 'Stuur me een code',
  noPassword: 'Geen wachtwoord nodig.',
  readRules: 'Lees de spelregels',
  offline: 'Je bent offline. Inloggen kan zodra je verbinding hebt; de spelregels werken altijd.',
  codeTitle: 'Kijk in je e-mail',
  codeMessage:
    'We hebben een code van zes cijfers naar {{email}} gestuurd. Die is 10 minuten geldig.',
  codeLabel: 'Code van zes cijfers',
  submitCode: 'Inloggen',
  resend: 'Stuur een nieuwe code',
  resendIn: 'Nieuwe code over {{seconds}}\u00a0s',
  resent: 'Er is een nieuwe code onderweg.',
  tooManyRequests: 'Je hebt al een paar codes aangevraagd. Probeer het over {{duration}} opnieuw.',
  nameTitle: 'Hoe mogen we je noemen?',
  nameMessage: 'Andere spelers zien deze naam bij de baan en in de ranglijsten.',
  nameLabel: 'Spelersnaam',
  submitName: 'Vind een baan',
  useOtherAddress: 'Gebruik een ander adres',
  errors: {
    code_invalid: 'Die code klopt niet. Kijk in de nieuwste e-mail.',
    code_expired: 'Die code is verlopen. Vraag een nieuwe aan.',
    code_attempts_exceeded: 'Te veel foute pogingen. Vraag een nieuwe code aan.',
    mail_unavailable:
      'We konden de e-mail niet versturen. Controleer het adres of probeer het zo opnieuw.',
  },
} satisfies Translation<typeof english>;
