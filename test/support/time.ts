import { afterEach, beforeEach, mock } from "node:test";

/** A time with no offset is local. */
export const at = (text) => new Date(text).getTime();

export const setClock = (time) => mock.timers.setTime(at(time));

export function setZone(zone) {
  process.env.TZ = zone;
}

// Each test starts on a stopped clock, on a Thursday in London's winter.
beforeEach(() => {
  setZone("Europe/London");
  mock.timers.reset();
  mock.timers.enable({ apis: ["Date"], now: at("2027-01-07T09:41") });
});
afterEach(() => mock.timers.reset());
