// Loaded into a test server before its own code, to run it CLOCK_AHEAD_MS in the future.
const aheadMs = Number(process.env.CLOCK_AHEAD_MS);
const RealDate = Date;
const now = () => RealDate.now() + aheadMs;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, values) => new RealDate(...(values.length > 0 ? values : [now()])),
  get: (target, name) => (name === 'now' ? now : target[name]),
});
