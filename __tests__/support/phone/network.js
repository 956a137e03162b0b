export const network = { isOnline: true, settings: null };

const listeners = new Set();

export function resetNetwork() {
  Object.assign(network, { isOnline: true, settings: null });
}

export function setOnline(isOnline) {
  network.isOnline = isOnline;
  [...listeners].forEach((listener) => listener({ isConnected: isOnline }));
}

export const netInfo = {
  configure: (settings) => (network.settings = settings),
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected: network.isOnline });
    return () => listeners.delete(listener);
  },
};
