import type { EventFeed } from '../../events/eventFeed';

/** Watches the viewer list of one share until `timeoutMs` has passed or the relay shuts down. */
export class ViewersWatcher {
  private readonly timer: NodeJS.Timeout;
  private readonly unwatchShare: () => void;
  private resumeWaiter: (() => void) | undefined;
  private hasChanged = false;
  private isStopped = false;

  constructor(
    private readonly feed: EventFeed,
    shareId: string,
    timeoutMs: number,
  ) {
    this.timer = setTimeout(this.stop, timeoutMs);
    this.unwatchShare = feed.watchShares([shareId], event => {
      if (event.type === 'viewers') this.handleChange();
    });
    // A change may have been missed while the feed was disconnected.
    feed.on('connect', this.handleChange).on('close', this.stop);
  }

  /** Resolves to true if the list has changed since the previous call, and false once stopped. */
  async waitForChange(): Promise<boolean> {
    if (!this.hasChanged && !this.isStopped) {
      await new Promise<void>(resolve => (this.resumeWaiter = resolve));
    }
    this.hasChanged = false;
    return !this.isStopped;
  }

  readonly stop = (): void => {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.unwatchShare();
    this.feed.off('connect', this.handleChange).off('close', this.stop);
    this.resumeWaiter?.();
  };

  private readonly handleChange = (): void => {
    this.hasChanged = true;
    this.resumeWaiter?.();
  };
}
