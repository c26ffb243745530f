interface IdChanges {
  addedIds: string[];
  removedIds: string[];
}

export function compareIds(oldIds: string[], newIds: string[]): IdChanges {
  return {
    addedIds: newIds.filter(id => !oldIds.includes(id)),
    removedIds: oldIds.filter(id => !newIds.includes(id)),
  };
}
