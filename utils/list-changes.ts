/** An edit of a share or invite list, which also applies to a newer version of that list. */
export interface ListChanges {
  addedHashes: string[];
  removedHashes: string[];
}

export function findListChanges(oldHashes: string[], newHashes: string[]): ListChanges {
  return {
    addedHashes: subtractHashes(newHashes, oldHashes),
    removedHashes: subtractHashes(oldHashes, newHashes),
  };
}

export function applyListChanges(hashes: string[], changes: ListChanges): string[] {
  return [...new Set([...subtractHashes(hashes, changes.removedHashes), ...changes.addedHashes])];
}

function subtractHashes(hashes: string[], excludedHashes: string[]): string[] {
  const excludedSet = new Set(excludedHashes);
  return hashes.filter((hash) => !excludedSet.has(hash));
}
