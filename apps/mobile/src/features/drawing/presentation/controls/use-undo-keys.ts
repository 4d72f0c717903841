/** Phones have no undo keys. */
export const useUndoKeys: (enabled: boolean) => void = () => {};
