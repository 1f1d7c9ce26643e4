import cookieParser from 'cookie-parser';
import express, {type ErrorRequestHandler, Router} from 'express';
import type {Context} from '../context.ts';
import {convertToProblem} from '../http/errorHandler.ts';
import {ProblemError} from '../http/problem.ts';
import {deleteExpiredOperatorSessions} from '../modules/operators/sessionService.ts';
import {deleteExpiredUploads} from '../modules/operators/uploadService.ts';
import type {ServerModule} from '../serverModule.ts';
import {ERROR_MESSAGES_BY_CODE} from './labels.ts';
import {createAuditLogRouter} from './pages/auditLog.ts';
import {createClubAccessRouter} from './pages/clubAccess.ts';
import {createImportRouter, parseImportForm} from './pages/locationImport.ts';
import {createLocationsRouter} from './pages/locations.ts';
import {createOverviewRouter} from './pages/overview.ts';
import {createReportsRouter} from './pages/reports.ts';
import {createSignInRouter} from './pages/signIn.ts';
import {createStickerRequestsRouter} from './pages/stickerRequests.ts';
import {createStickersRouter} from './pages/stickers.ts';
import {BASE_PATH, renderPage} from './rendering.ts';
import {createSessionLoader, requireOperator, verifyCsrfToken} from './session.ts';

function createErrorPageHandler({logger}: Context): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const {status, code, message} = convertToProblem(error, logger);
    renderPage(response.status(status), 'error', {
      status,
      message: ERROR_MESSAGES_BY_CODE[code] ?? message,
    });
  };
}

function createBackofficeRouter(context: Context): Router {
  return Router()
    .use(cookieParser(), createSessionLoader(context), express.urlencoded({limit: 64 * 1024}))
    .use(createSignInRouter(context))
    .use(requireOperator)
    .post('/import', parseImportForm)
    .use(verifyCsrfToken)
    .use(
      createOverviewRouter(context),
      createStickerRequestsRouter(context),
      createStickersRouter(context),
      createLocationsRouter(context),
      createReportsRouter(context),
      createClubAccessRouter(context),
      createImportRouter(context),
      createAuditLogRouter(context),
    )
    .use(() => {
      throw new ProblemError(404, 'not_found', 'This page does not exist');
    })
    .use(createErrorPageHandler(context));
}

export const backofficeModule: ServerModule = {
  createPageRouter: context => Router().use(BASE_PATH, createBackofficeRouter(context)),
  async deleteExpiredRows(context) {
    await deleteExpiredOperatorSessions(context);
    await deleteExpiredUploads(context);
  },
};
