import type { PushGateway } from ".";

/** Needs no vendor, and so wakes the app only while it is running. */
export class LocalPushGateway implements PushGateway {
  private token: string | null = null;
  private readonly handlers = new Set<() => void>();

  async register(token: string): Promise<void> {
    this.token = token;
  }

  onWake(handler: () => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  wake(): void {
    if (this.token !== null) for (const handler of this.handlers) handler();
  }
}
