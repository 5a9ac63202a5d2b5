import { identifierSchema } from '@doorlight/protocol';
import type { AppDependencies } from '@shared/state/appDependencies';
import { createSerialTask } from '@shared/state/createSerialTask';
import { createRecordCollection } from '@shared/storage/records';
import { z } from 'zod';
import { getSecretKey } from '../store/follow';

const queueEntrySchema = z.object({ pairingId: z.string(), shareId: identifierSchema });
type QueueEntry = z.infer<typeof queueEntrySchema>;

export interface UnsubscribeQueue {
  addEntry(entry: QueueEntry): void;
  listPairingIds(): string[];
  /** Sends every entry. An entry that fails stays in the queue. */
  sendEntries(): Promise<void>;
}

export function createUnsubscribeQueue({ device, relay }: AppDependencies): UnsubscribeQueue {
  const records = createRecordCollection(device.storage, 'unsubscribe', queueEntrySchema);

  async function sendEntry({ pairingId, shareId }: QueueEntry): Promise<void> {
    const channelToken = await device.secrets.readSecret(getSecretKey(pairingId));
    if (channelToken !== null) {
      const result = await relay.deleteFollow({ shareId, channelToken });
      if (!result.ok) return;
      await device.secrets.deleteSecret(getSecretKey(pairingId));
    }
    records.delete(pairingId);
  }

  return {
    addEntry: ({ pairingId, shareId }) => records.write(pairingId, { pairingId, shareId }),
    listPairingIds: () => Object.keys(records.readAll()),
    sendEntries: createSerialTask(async () => {
      // sendEntry rejects while secure storage is locked; the entry is sent on a later call.
      await Promise.allSettled(Object.values(records.readAll()).map(sendEntry));
    }),
  };
}
