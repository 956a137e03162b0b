/** Runs `task` while no other browser tab holds `name`. A phone has neither tabs nor locks. */
export const withTabLock = (name, task) =>
  globalThis.navigator?.locks?.request(name, task) ?? task();
