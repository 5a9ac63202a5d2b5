/** Wakes phones so that they refresh their widgets. A push carries no status and no id. */
export interface PushSender {
  /** Called after a status change commits, by the one process that committed it. */
  sendSilentPush(pushTokens: string[]): Promise<void>;
}
