import express, {Router} from 'express';
import type {Context} from '../../context.ts';
import {
  type MessagePage,
  PUBLIC_DIRECTORY,
  renderMessagePage,
  selectPageLanguage,
} from '../../http/renderPage.ts';
import type {Language} from '../../http/schemas.ts';
import {formatCourtName} from '../locations/courtName.ts';
import {formatCode} from './code.ts';
import {landingMessages} from './landingMessages.ts';
import type {Sticker} from './schemas.ts';
import {findSticker} from './stickerService.ts';

/** The app paths that e-mail and invitations link to. None of them changes anything when it opens. */
const APP_PATH_PATTERN = /^((locations|buzzes|players)\/[\da-f-]{36}|reservations|clubs|stickers)$/;

function createStickerPage({code, court}: Sticker, language: Language): MessagePage {
  const messages = landingMessages[language];
  const page = {
    language,
    highlight: formatCode(code),
    footnote: messages.install,
    action: {label: messages.open, url: `carreau://c/${code}`},
  };
  if (!court) {
    return {
      ...page,
      heading: messages.unlinkedHeading,
      paragraphs: [messages.unlinked],
    };
  }
  const courtName = formatCourtName(court.label, messages.court, '\u00A0');
  return {
    ...page,
    heading: `${court.locationName} · ${courtName}`,
    paragraphs: [messages.linked],
  };
}

/** The anonymous pages that lead from a web address into the app, and the assets of every page. */
export function createLandingRouter(context: Context): Router {
  const router = Router();
  router.use('/assets', express.static(PUBLIC_DIRECTORY, {maxAge: '1h'}));

  router.get('/c/:code', async (request, response) => {
    const language = selectPageLanguage(request);
    const messages = landingMessages[language];
    const sticker = await findSticker(context, request.params.code);
    const page = sticker
      ? createStickerPage(sticker, language)
      : {language, heading: messages.unknownHeading, paragraphs: [messages.unknown]};
    response
      .status(sticker ? 200 : 404)
      .vary('Accept-Language')
      .send(renderMessagePage(page));
  });

  router.get('/open/*segments', (request, response) => {
    const language = selectPageLanguage(request);
    const messages = landingMessages[language];
    const path = request.params.segments.join('/');
    const isKnownPath = APP_PATH_PATTERN.test(path);
    const page = isKnownPath
      ? {
          language,
          heading: messages.linkHeading,
          paragraphs: [],
          footnote: messages.install,
          action: {label: messages.open, url: `carreau://${path}`},
        }
      : {language, heading: messages.invalidLinkHeading, paragraphs: [messages.invalidLink]};
    response
      .status(isKnownPath ? 200 : 404)
      .vary('Accept-Language')
      .send(renderMessagePage(page));
  });

  return router;
}
