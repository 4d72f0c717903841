/** A secure store in memory. Set `locked` to make every call fail. */
export function memoryToken(value = null) {
  const refuseIfLocked = () => {
    if (token.locked) throw new Error('locked');
  };
  const token = {
    value,
    locked: false,
    read: async () => (refuseIfLocked(), token.value),
    write: async (next) => void (refuseIfLocked(), (token.value = next)),
    remove: async () => void (refuseIfLocked(), (token.value = null)),
  };
  return token;
}
