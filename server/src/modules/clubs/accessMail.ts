import type {Job} from '../../jobs/jobQueue.ts';
import {findUser} from '../users/service.ts';
import {findClubName} from './accessQueries.ts';

type Outcome = 'granted' | 'refused' | 'revoked';

const messages = {
  en: (name: string) =>
    ({
      action: 'Open Carreau',
      granted: [
        `You can now manage ${name}`,
        'Your Club Dashboard is ready. Set the opening hours, choose the courts and switch reservations on.',
      ],
      refused: [
        `Your request for ${name} was declined`,
        "We couldn't confirm that you're on the board. You can send a new request in the app.",
      ],
      revoked: [
        `Your access to ${name} has ended`,
        'You can no longer open the Club Dashboard. Your own account and reservations stay as they are.',
      ],
    }) as const,
  nl: (name: string) =>
    ({
      action: 'Open Carreau',
      granted: [
        `Je kunt ${name} nu beheren`,
        'Je clubdashboard staat klaar. Stel de openingstijden in, kies de banen en zet reserveren aan.',
      ],
      refused: [
        `Je aanvraag voor ${name} is afgewezen`,
        'We konden niet vaststellen dat je in het bestuur zit. Je kunt in de app een nieuwe aanvraag doen.',
      ],
      revoked: [
        `Je toegang tot ${name} is beëindigd`,
        'Je kunt het clubdashboard niet meer openen. Je eigen account en reserveringen blijven zoals ze zijn.',
      ],
    }) as const,
  fr: (name: string) =>
    ({
      action: 'Ouvrir Carreau',
      granted: [
        `Vous pouvez désormais gérer ${name}`,
        'Votre tableau de bord est prêt. Réglez les horaires, choisissez les terrains et activez les réservations.',
      ],
      refused: [
        `Votre demande pour ${name} a été refusée`,
        'Nous n’avons pas pu confirmer que vous faites partie du comité. Vous pouvez refaire une demande dans l’app.',
      ],
      revoked: [
        `Votre accès à ${name} a pris fin`,
        'Vous ne pouvez plus ouvrir le tableau de bord. Votre compte et vos réservations restent inchangés.',
      ],
    }) as const,
};

export const accessMailJob: Job<{userId: string; locationId: string; outcome: Outcome}> = {
  name: 'send-club-access-mail',
  async run({database, mailer, config}, {userId, locationId, outcome}) {
    const user = await findUser(database, userId);
    const clubName = await findClubName(database, userId, locationId);
    if (!user || !clubName) {
      return;
    }
    const texts = messages[user.language](clubName);
    const [subject, paragraph] = texts[outcome];
    await mailer.send({
      to: user.email,
      language: user.language,
      subject,
      heading: subject,
      paragraphs: [paragraph],
      action: {label: texts.action, url: `${config.publicUrl}/open/clubs`},
    });
  },
};
