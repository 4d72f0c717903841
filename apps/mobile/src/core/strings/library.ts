export const library = {
  stored: 'A saved route',
  name: 'Name',
  limit: 'Delete a route to save a new one.',
  copySuffix: (copy: number) => (copy > 1 ? ` (copy ${copy})` : ' (copy)'),
  anyCopySuffix: / \(copy( \d+)?\)$/,
  save: {
    title: 'Save route',
    save: 'Save',
    update: 'Update',
    saveAsNew: 'Save as new',
    onDevice: 'It will be saved on this device.',
    inAccount: 'It has memos, so it will be saved to your account.',
    opened: (name: string) => `Update replaces “${name}” with this drawing.`,
    outdated: (name: string) =>
      `“${name}” was changed in another tab or on another device after you opened it. Update keeps both.`,
    signInReason: 'Sign in to save a route with memos.',
    full: 'Saved routes are full',
    saved: 'Saved',
    savedOnDevice: (name: string) => `“${name}” is on this device.`,
    savedInAccount: (name: string) => `“${name}” is in your account.`,
    notUploaded: 'Saved on this device, not yet synced',
  },
  sync: {
    synced: 'Synced',
    pending: 'Waiting to sync',
    failed: 'Sync failed',
    syncing: 'Syncing',
    deletedElsewhere: 'Deleted on another device',
    keptBoth: 'Kept both',
    keptBothBody: (name: string) =>
      `This route was changed elsewhere too. Your version is “${name}”.`,
    heldBody: (name: string) =>
      `Your change to “${name}” stays on this device. Retry saves it to your account again.`,
    notDeleted: 'Not deleted',
    notDeletedBody: (name: string) =>
      `Another device changed “${name}” in the meantime, so it is kept.`,
    failedBody: (name: string, cause: string) =>
      `“${name}” is safe on this device. ${cause}`,
    retry: (name: string) => `Retry syncing ${name}`,
  },
  list: {
    title: 'Saved routes',
    search: 'Search by name',
    empty: 'No saved routes yet — draw one and tap Save.',
    draw: 'Open the map',
    fetching: 'Fetching the routes in your account…',
    noMatch: 'No saved route has that name.',
    clearSearch: 'Show all',
    refresh: 'Refresh',
    count: (count: number, limit: number) => `${count} of ${limit} saved`,
    openIn: (tab: string) => `Open in tab ${tab}`,
    emptyTab: 'Empty',
    replaces: (distance: string) =>
      `Replaces the ${distance} drawn there; Undo brings it back`,
    otherSpeed: 'Saved at another speed',
    otherSpeedBody: (saved: string, own: string) =>
      `It was saved at ${saved}. Its time and calories now use your ${own}.`,
    damaged: {
      title: 'Damaged route',
      body: 'This route could not be read. It is left as it is.',
    },
    rename: 'Rename',
    renameTitle: 'Rename route',
    delete: 'Delete',
    deleteTitle: 'Delete route?',
    deleteFromDevice: (name: string) =>
      `“${name}” is deleted from this device. This cannot be undone.`,
    deleteFromAccount: (name: string) =>
      `“${name}” is deleted from your account, on every device. This cannot be undone.`,
  },
};
