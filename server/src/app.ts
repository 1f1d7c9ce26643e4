import express, {type Express} from 'express';
import helmet from 'helmet';
import type {Context} from './context.ts';
import {createErrorHandler} from './http/errorHandler.ts';
import {ProblemError} from './http/problem.ts';
import {createRequestLogger} from './http/requestLogger.ts';
import {mountRoutes} from './http/mountRoutes.ts';
import type {ServerModule} from './serverModule.ts';

export function createApp(context: Context, serverModules: ServerModule[]): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.disable('x-powered-by');
  app.use(createRequestLogger(context.logger));

  mountRoutes(
    app,
    context,
    serverModules.flatMap(serverModule => serverModule.routes ?? []),
  );

  // The remaining responses are documents, which need the whole set of browser security headers.
  const isHttps = context.config.publicUrl.startsWith('https:');
  app.use(
    helmet({
      contentSecurityPolicy: {directives: {upgradeInsecureRequests: isHttps ? [] : null}},
      // With the default, no-referrer, browsers send "Origin: null" on form posts.
      referrerPolicy: {policy: 'same-origin'},
    }),
  );
  for (const serverModule of serverModules) {
    if (serverModule.createPageRouter) {
      app.use(serverModule.createPageRouter(context));
    }
  }

  app.use(() => {
    throw new ProblemError(404, 'not_found', 'No route matches the method and path');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
