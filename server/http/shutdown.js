const TURN_GRACE_MS = 5000;
const CONNECTION_GRACE_MS = 7000;

/** On close, requests under way may finish, but neither a slow model nor a slow client holds it up. */
export function drainOnClose(app, deadlines) {
  let timers = [];
  app.addHook('preClose', async () => {
    timers = [
      setInterval(() => app.server.closeIdleConnections(), 50),
      setTimeout(deadlines.interruptAll, TURN_GRACE_MS),
      setTimeout(() => app.server.closeAllConnections(), CONNECTION_GRACE_MS),
    ];
  });
  app.addHook('onClose', async () => timers.forEach(clearTimeout));
}
