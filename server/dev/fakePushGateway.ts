import type {PushGateway} from '../src/modules/push/pushGateway.ts';
import type {PushPayload} from '../src/modules/push/schemas.ts';
import type {PushToken} from '../src/modules/push/tables.ts';

/** Records calls and reaches no device, so a Buzz arrives in the inbox only. */
export class FakePushGateway implements PushGateway {
  readonly tokens: PushToken[] = [];
  readonly deliveries: {userIds: string[]; payload: PushPayload}[] = [];
  /** While false, `send` rejects, as during a vendor's outage. */
  isAvailable = true;

  async register(token: PushToken): Promise<void> {
    this.tokens.push(token);
  }

  async send(userIds: string[], payload: PushPayload): Promise<void> {
    if (!this.isAvailable) {
      throw new Error('FakePushGateway.isAvailable is false');
    }
    this.deliveries.push({userIds, payload});
  }
}
