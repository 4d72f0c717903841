/** Tells of each key that another window of the app stores. Phones have none. */
export const watchOtherWindows: (
  onStored: (key: string) => void,
) => void = () => {};
