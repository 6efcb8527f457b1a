import "../../src/styles/unistyles";

/** Saturday, 23 January 2027, 23:12 in Berlin. A test may call `jest.setSystemTime` before rendering. */
const DEFAULT_NOW = new Date("2027-01-23T22:12:00Z");

beforeEach(() => {
  jest.useFakeTimers({ now: DEFAULT_NOW });
});
