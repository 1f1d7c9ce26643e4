import type {WebSocket} from 'ws';
import type {Session} from '../modules/auth/sessionCache.ts';

export const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface Connection {
  session: Session;
  socket: WebSocket;
}

/** The open sockets of this instance. To reach a player on any instance, publish an event. */
export class SocketRegistry {
  private readonly connectionsByUserId = new Map<string, Set<Connection>>();

  add(connection: Connection): void {
    const {userId} = connection.session;
    const connections = this.connectionsByUserId.get(userId) ?? new Set();
    this.connectionsByUserId.set(userId, connections.add(connection));
    connection.socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) {
        this.connectionsByUserId.delete(userId);
      }
    });
  }

  hasUser(userId: string): boolean {
    return this.connectionsByUserId.has(userId);
  }

  listConnections(): Connection[] {
    return [...this.connectionsByUserId.values()].flatMap(connections => [...connections]);
  }

  listUserConnections(userId: string): Connection[] {
    return [...(this.connectionsByUserId.get(userId) ?? [])];
  }

  sendToUsers(userIds: string[], message: object): void {
    const text = JSON.stringify(message);
    for (const {socket} of userIds.flatMap(userId => this.listUserConnections(userId))) {
      socket.send(text);
    }
  }
}
