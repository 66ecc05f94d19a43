import type { Push, PushSender } from '../../../server/src/ports';

export class LocalPush implements PushSender {
  readonly state: { pushes: Push[] } = { pushes: [] };

  async send(push: Push): Promise<void> {
    this.state.pushes.push(push);
  }

  /** Hands over a device's waiting pushes, once. */
  async collect(token: string): Promise<Push[]> {
    const waiting = this.state.pushes.filter((push) => push.token === token);
    this.state.pushes = this.state.pushes.filter((push) => push.token !== token);
    return waiting;
  }
}
