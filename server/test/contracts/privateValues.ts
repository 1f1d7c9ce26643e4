import type {TestServer} from '../support/testServer.ts';
import {type Scenario, SIGN_IN_CODE} from './scenario.ts';

/** The log lines that hold an e-mail address, or one of the scenario's codes, tokens or coordinates. */
export function findPrivateLogLines(server: TestServer, scenario: Scenario): string[] {
  const {player, friend, club, operator, position, linkedSticker, stickerRequest} = scenario;
  const privateValues = [
    ...[player, friend, club.boardMember, operator].map(({token}) => token),
    operator.csrfToken,
    'new-push-token',
    SIGN_IN_CODE,
    ...server.smtp.mails.flatMap(({subject}) => subject.match(/^\d{6}/) ?? []),
    linkedSticker.code,
    ...stickerRequest.codes,
    ...[position.lat, position.lon].map(degrees => String(degrees).slice(0, 5)),
  ];
  return server.logLines.filter(line => {
    // These fields could contain the digits of a code by chance.
    const {time, pid, hostname, ...fields} = JSON.parse(line);
    const text = JSON.stringify(fields);
    return /\w@\w/.test(text) || privateValues.some(value => text.includes(value));
  });
}
