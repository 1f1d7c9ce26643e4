import {once} from 'node:events';
import type {Server} from 'node:http';
import express from 'express';
import type {CaughtMail} from './smtpCatcher.ts';

/** Serves the caught mail to the preview's controls: the list as JSON, and each mail as a page. */
export async function startMailViewer(mails: CaughtMail[], port: number): Promise<Server> {
  const app = express();
  app.get('/mail', (_request, response) => {
    response.json(mails.map(({to, subject}, index) => ({index, to, subject})).reverse());
  });
  app.get('/mail/:index', (request, response) => {
    response.send(mails[Number(request.params.index)]?.html ?? 'No mail has this index.');
  });
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
