import {Router} from 'express';
import type {Context} from '../../context.ts';
import {renderMessagePage, selectPageLanguage} from '../../http/renderPage.ts';
import {updateUser} from '../users/service.ts';
import {createUnsubscribeUrl, findUserByUnsubscribeLink} from './mailService.ts';

const messages = {
  en: {
    question: {
      heading: 'Stop Buzz e-mails?',
      paragraphs: ['Buzzes will still appear in your inbox in the app.'],
    },
    confirm: 'Stop Buzz e-mails',
    done: {
      heading: 'Buzz e-mails are off',
      paragraphs: ['You can turn them on again in the app, under Profile, Notifications.'],
    },
    invalid: {
      heading: 'This link no longer works',
      paragraphs: ['You can turn Buzz e-mails off in the app, under Profile, Notifications.'],
    },
  },
  nl: {
    question: {
      heading: 'Geen Buzz-mails meer?',
      paragraphs: ['Buzzes blijven in je inbox in de app verschijnen.'],
    },
    confirm: 'Buzz-mails uitzetten',
    done: {
      heading: 'Buzz-mails staan uit',
      paragraphs: ['Je kunt ze weer aanzetten in de app, bij Profiel, Meldingen.'],
    },
    invalid: {
      heading: 'Deze link werkt niet meer',
      paragraphs: ['Je kunt Buzz-mails uitzetten in de app, bij Profiel, Meldingen.'],
    },
  },
  fr: {
    question: {
      heading: 'Ne plus recevoir les Buzz par e-mail\u00a0?',
      paragraphs: ['Les Buzz apparaîtront toujours dans l’application.'],
    },
    confirm: 'Désactiver ces e-mails',
    done: {
      heading: 'Les e-mails de Buzz sont désactivés',
      paragraphs: ['Vous pouvez les réactiver dans l’application, sous Profil, Notifications.'],
    },
    invalid: {
      heading: 'Ce lien ne fonctionne plus',
      paragraphs: [
        'Vous pouvez désactiver ces e-mails dans l’application, sous Profil, Notifications.',
      ],
    },
  },
};

/** GET only asks, because mail scanners open links. POST is also the one-click endpoint of RFC 8058. */
export function createUnsubscribeRouter(context: Context): Router {
  const router = Router();
  router
    .route('/unsubscribe/:userId/:signature')
    .get(async (request, response, next) => {
      const user = await findUserByUnsubscribeLink(context, request.params);
      if (!user) {
        return next();
      }
      const {language} = user;
      const {question, confirm} = messages[language];
      const url = createUnsubscribeUrl(context.config, user.id);
      response.send(
        renderMessagePage({language, ...question, action: {label: confirm, url, method: 'post'}}),
      );
    })
    .post(async (request, response, next) => {
      const user = await findUserByUnsubscribeLink(context, request.params);
      if (!user) {
        return next();
      }
      const {language} = await updateUser(context, user.id, {buzzEmailEnabled: false});
      response.send(renderMessagePage({language, ...messages[language].done}));
    })
    .all((request, response) => {
      const language = selectPageLanguage(request);
      response.status(404).send(renderMessagePage({language, ...messages[language].invalid}));
    });
  return router;
}
