import type {SocketCommand, SocketMessage} from 'data/realtime/socketClient';
import type {SocketConnection, SocketHandlers} from 'services';

/** Records the app's commands and replays the events that a test gives it. It knows no rules. */
export class FakeSocketServer {
  readonly commands: SocketCommand[] = [];
  connectionCount = 0;
  isReachable = true;
  answersPings = true;
  onCommand?: (command: SocketCommand) => void;
  private handlers?: SocketHandlers;

  get isConnected(): boolean {
    return this.handlers !== undefined;
  }

  openSocket = (_url: string, _token: string, handlers: SocketHandlers): SocketConnection => {
    this.connectionCount++;
    void Promise.resolve().then(() => {
      if (this.isReachable) {
        this.handlers = handlers;
        handlers.onOpen();
      } else {
        handlers.onClose(1006);
      }
    });
    return {
      send: text => void Promise.resolve().then(() => this.receive(JSON.parse(text))),
      close: () => {
        if (this.handlers === handlers) {
          this.handlers = undefined;
        }
      },
    };
  };

  emit(message: SocketMessage): void {
    this.handlers?.onMessage(JSON.stringify(message));
  }

  dropConnection(code = 1006): void {
    this.handlers?.onClose(code);
  }

  private receive(command: SocketCommand): void {
    if (command.type !== 'ping') {
      this.commands.push(command);
      this.onCommand?.(command);
    } else if (this.answersPings) {
      this.emit({type: 'pong'});
    }
  }
}
