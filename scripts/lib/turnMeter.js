import { repairs } from '../../server/coach/model/writer.js';

/** Measures the coach's turns in this process: their time, and what the model had to repair. */
export function startTurnMeter(limitMs) {
  const times = [];
  const repaired = [];
  const noteRepair = (codes) => repaired.push(codes);
  repairs.subscribe(noteRepair);

  return {
    timed: (ask) => (body) => {
      const started = performance.now();
      return ask(body).finally(() => times.push(performance.now() - started));
    },

    /** Stops measuring, and returns the figures as one line. */
    finish() {
      repairs.unsubscribe(noteRepair);
      const median = times.sort((one, other) => one - other)[Math.floor(times.length / 2)];
      const late = times.filter((time) => time > limitMs).length;
      const codes = repaired.flat();
      const causes = [...new Set(codes)].map(
        (code) => `${code} ${codes.filter((other) => other === code).length}`,
      );
      return [
        `Turns: ${times.length}, median ${(median / 1000).toFixed(2)} s,`,
        `${late} over the app's limit of ${limitMs / 1000} s.`,
        `Repairs: ${repaired.length}${causes.length > 0 ? ` (${causes.join(', ')})` : ''}.`,
      ].join(' ');
    },
  };
}
