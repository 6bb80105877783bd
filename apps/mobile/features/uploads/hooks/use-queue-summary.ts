import { type QueueSummary, summarise } from '@gallery/uploads';
import { useMemo } from 'react';
import { describeHolds, describeTimeLeft } from '../describe';
import { useUploads } from '../stores/upload-store';

interface QueueStatus extends QueueSummary {
  /** Why originals are not being sent. */
  held: string | null;
  timeLeft: string | null;
  bytesPerSecond: number;
}

/** Of all events, since they share the one link. */
export function useQueueSummary(): QueueStatus {
  const { items, sent, holds, bytesPerSecond } = useUploads();
  const summary = useMemo(
    () => summarise(items.map((item) => (item.sentBytes > 0 ? { ...item, sentBytes: 0 } : item))),
    [items],
  );
  const bytesLeft = summary.bytesLeft - Object.values(sent).reduce((sum, bytes) => sum + bytes, 0);
  const timeLeft = describeTimeLeft(bytesLeft, bytesPerSecond);
  return { ...summary, bytesLeft, held: describeHolds(holds), timeLeft, bytesPerSecond };
}
