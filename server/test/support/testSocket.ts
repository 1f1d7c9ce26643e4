import {once} from 'node:events';
import {WebSocket} from 'ws';

type Message = {type: string} & Record<string, unknown>;

export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;

export async function connectSocket({url}: {url: string}, {token}: {token: string}) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`, {
    headers: {authorization: `Bearer ${token}`},
  });
  const unreadMessages: Message[] = [];
  socket.on('message', data => unreadMessages.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  return {
    socket,
    closeCode,
    unreadMessages,
    send: (message: object) => socket.send(JSON.stringify(message)),
    /** Removes and returns the first message that has all of `fields`, waiting for it if necessary. */
    async waitForMessage(fields: Record<string, unknown>): Promise<Message> {
      const signal = AbortSignal.timeout(20_000);
      for (;;) {
        const index = unreadMessages.findIndex(message =>
          Object.entries(fields).every(([key, value]) => message[key] === value),
        );
        if (index >= 0) {
          return unreadMessages.splice(index, 1)[0];
        }
        await once(socket, 'message', {signal}).catch(() => {
          throw new Error(
            `Expected a message with ${JSON.stringify(fields)}, received ${JSON.stringify(unreadMessages)}`,
          );
        });
      }
    },
  };
}
