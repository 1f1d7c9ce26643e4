import type {Job} from '../../jobs/jobQueue.ts';
import {findRequest} from './requestQueries.ts';

const messages = {
  en: {
    heading: 'Your stickers are on their way',
    destination: 'We have posted them to',
    instructions:
      'Put a sticker at the court, scan it with Carreau and choose the court. From then on, everyone starts a game there with one scan.',
    action: 'View your requests',
  },
  nl: {
    heading: 'Je stickers zijn onderweg',
    destination: 'We hebben ze verstuurd naar',
    instructions:
      'Plak een sticker bij de baan, scan hem met Carreau en kies de baan. Daarna start iedereen er met één scan een partij.',
    action: 'Bekijk je aanvragen',
  },
  fr: {
    heading: 'Vos autocollants sont en route',
    destination: 'Nous les avons envoyés à',
    instructions:
      'Collez un autocollant près du terrain, scannez-le avec Carreau et choisissez le terrain. Ensuite, un seul scan suffit pour y lancer une partie.',
    action: 'Voir vos demandes',
  },
};

export const shippedMailJob: Job<{requestId: string}> = {
  name: 'send-stickers-shipped-mail',
  async run({config, database, mailer}, {requestId}) {
    const request = await findRequest(database, requestId);
    if (!request) {
      return;
    }
    const {player, recipientName, street, houseNumber, postcode, city} = request;
    const {heading, destination, instructions, action} = messages[player.language];
    await mailer.send({
      to: player.email,
      language: player.language,
      subject: heading,
      heading,
      paragraphs: [
        `${destination} ${recipientName}, ${street} ${houseNumber}, ${postcode} ${city}.`,
        instructions,
      ],
      action: {label: action, url: `${config.publicUrl}/open/stickers`},
    });
  },
};
