import { useState } from 'react';

import { EventInputSchema } from '@/types/generated/schemas.gen';
import type { AudienceRequest } from '@/types/navigation/audience';

export interface AudienceSelection {
  /** In the order of selection. */
  hashes: ReadonlySet<string>;
  maxCount: number;
  addedCount: number;
  removedCount: number;
  /** Whether the last addition was refused because it would exceed `maxCount`. */
  hasExceededLimit: boolean;
  /** Adds all of `hashes` or none. Returns whether they were added. */
  addHashes: (hashes: string[]) => boolean;
  toggleHash: (hash: string) => void;
}

export function useAudienceSelection({
  list,
  selectedHashes,
  draftHashes = selectedHashes,
}: AudienceRequest): AudienceSelection {
  const [hashes, setHashes] = useState<ReadonlySet<string>>(() => new Set(draftHashes));
  const [hasExceededLimit, setHasExceededLimit] = useState(false);
  const maxCount = EventInputSchema.properties[`${list}List`].maxItems;
  const keptCount = selectedHashes.filter((hash) => hashes.has(hash)).length;

  function replaceHashes(nextHashes: Set<string>): boolean {
    // `draftHashes` can exceed `maxCount`, and must be able to shrink.
    const isWithinLimit = nextHashes.size <= Math.max(maxCount, hashes.size);
    if (isWithinLimit) setHashes(nextHashes);
    setHasExceededLimit(!isWithinLimit);
    return isWithinLimit;
  }

  return {
    hashes,
    maxCount,
    addedCount: hashes.size - keptCount,
    removedCount: selectedHashes.length - keptCount,
    hasExceededLimit,
    addHashes: (addedHashes) => replaceHashes(new Set([...hashes, ...addedHashes])),
    toggleHash(hash) {
      const nextHashes = new Set(hashes);
      if (!nextHashes.delete(hash)) nextHashes.add(hash);
      replaceHashes(nextHashes);
    },
  };
}
