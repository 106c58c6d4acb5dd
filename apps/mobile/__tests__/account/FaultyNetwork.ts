import type { Backend } from '../../src/api/backend';
import { BackendError } from '../../src/api/errors';
import { pickRandom, type RandomSource } from '../../src/lib/random';

const FAULTS = ['timeout', 'lost-response', 'late-request', 'server-error'] as const;

/** Holds each request, and then its response, until the test delivers it. */
export class FaultyNetwork {
  faultRate = 0.35;
  private readonly pendingDeliveries: (() => void)[] = [];

  constructor(
    private readonly server: Backend,
    private readonly random: RandomSource,
  ) {}

  /** After `closeConnection` no call settles, as when the app is killed. Requests still arrive. */
  openConnection() {
    let isOpen = true;
    const waitForResponse = () => (isOpen ? undefined : new Promise(() => {}));
    const backend = new Proxy(this.server, {
      get:
        (server, method: string) =>
        (...parameters) =>
          this.sendRequest(method, () => server[method](...parameters))
            .finally(() => this.waitForDelivery())
            .finally(waitForResponse),
    });
    const closeConnection = () => {
      isOpen = false;
    };
    return { backend, closeConnection };
  }

  hasPendingMessages() {
    return this.pendingDeliveries.length > 0;
  }

  deliverRandomMessage() {
    const index = Math.floor(this.random() * this.pendingDeliveries.length);
    this.pendingDeliveries.splice(index, 1).forEach(deliver => deliver());
  }

  private waitForDelivery() {
    return new Promise<void>(resolve => this.pendingDeliveries.push(resolve));
  }

  private async sendRequest(method: string, handleRequest: () => Promise<unknown>) {
    const fault = this.random() < this.faultRate ? pickRandom(FAULTS, this.random) : null;
    const deliverRequest = () => this.waitForDelivery().then(handleRequest);
    if (fault === null) {
      return deliverRequest();
    }
    if (fault === 'lost-response') {
      await Promise.allSettled([deliverRequest()]);
    } else if (fault === 'late-request') {
      // The client times out first, and the request reaches the server at some later step.
      Promise.allSettled([this.waitForDelivery().then(deliverRequest)]);
    }
    throw new BackendError(method, fault === 'server-error' ? 500 : null);
  }
}
