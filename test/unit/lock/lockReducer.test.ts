import {
  type ClockReading,
  createLockState,
  type LockEvent,
  type LockPolicy,
  type LockState,
  reduceLock,
} from "../../../src/domain/lock";

const IMMEDIATE: LockPolicy = { lockEnabled: true, lockAfterSeconds: 0 };
const ONE_MINUTE: LockPolicy = { lockEnabled: true, lockAfterSeconds: 60 };
const DISABLED: LockPolicy = { lockEnabled: false, lockAfterSeconds: 0 };

function createTime(uptimeMs: number, wallClockMs = uptimeMs): ClockReading {
  return { uptimeMs, wallClockMs };
}

function createTransition(
  lifecycle: LockState["lifecycle"],
  policy: LockPolicy,
  time = createTime(0),
): LockEvent {
  return { type: "lifecycleChanged", lifecycle, policy, time };
}

/** Applies `events` to an unlocked, active app. */
function getPhaseAfter(...events: LockEvent[]): LockState["phase"] {
  return events.reduce(reduceLock, createLockState(DISABLED, "active")).phase;
}

test("starts locked when the lock is on", () => {
  expect(createLockState(ONE_MINUTE, "active").phase).toBe("locked");
});

test("with delay 0, locks on entering the background", () => {
  expect(getPhaseAfter(createTransition("background", IMMEDIATE))).toBe("locked");
});

test("an inactive period does not lock, however long it is", () => {
  const phase = getPhaseAfter(
    createTransition("inactive", IMMEDIATE),
    createTransition("active", IMMEDIATE, createTime(3_600_000)),
  );
  expect(phase).toBe("unlocked");
});

test.each([
  ["exactly the delay", ONE_MINUTE, createTime(60_000), "unlocked"],
  ["1 ms more than the delay", ONE_MINUTE, createTime(60_001), "locked"],
  ["an uptime past the delay", ONE_MINUTE, createTime(61_000, 1000), "locked"],
  ["a wall clock past the delay", ONE_MINUTE, createTime(1000, 61_000), "locked"],
  ["a wall clock that moved backward", ONE_MINUTE, createTime(1000, -1), "locked"],
  ["an hour with the lock off", DISABLED, createTime(3_600_000), "unlocked"],
])("returns from the background after %s", (_name, policy, time, expectedPhase) => {
  const phase = getPhaseAfter(
    createTransition("background", policy),
    createTransition("active", policy, time),
  );
  expect(phase).toBe(expectedPhase);
});

test("a repeated background event does not restart the delay", () => {
  const phase = getPhaseAfter(
    createTransition("background", ONE_MINUTE),
    createTransition("background", ONE_MINUTE, createTime(50_000)),
    createTransition("active", ONE_MINUTE, createTime(70_000)),
  );
  expect(phase).toBe("locked");
});

test.each([
  [500, "unlocked"],
  [2001, "locked"],
])("%i ms after a credential was accepted in the background, is %s", (delayMs, expectedPhase) => {
  const phase = getPhaseAfter(
    createTransition("background", IMMEDIATE),
    { type: "credentialAccepted", time: createTime(0) },
    createTransition("active", IMMEDIATE, createTime(delayMs)),
  );
  expect(phase).toBe(expectedPhase);
});

describe("a suspension", () => {
  const START: LockEvent = { type: "suspensionStarted", time: createTime(0) };
  const END: LockEvent = { type: "suspensionEnded" };

  test.each([
    [60_000, "unlocked"],
    [60_001, "locked"],
  ])("that started %i ms before the return leaves the app %s", (returnMs, expectedPhase) => {
    const phase = getPhaseAfter(
      START,
      createTransition("background", IMMEDIATE, createTime(10_000)),
      createTransition("active", IMMEDIATE, createTime(returnMs)),
    );
    expect(phase).toBe(expectedPhase);
  });

  test("covers a dialog whose result arrives before the app is active", () => {
    const phase = getPhaseAfter(
      START,
      createTransition("background", IMMEDIATE),
      END,
      createTransition("active", IMMEDIATE, createTime(5000)),
    );
    expect(phase).toBe("unlocked");
  });

  test("has no effect after it has ended", () => {
    expect(getPhaseAfter(START, END, createTransition("background", IMMEDIATE))).toBe("locked");
  });

  test("has no effect on iOS, where background follows inactive", () => {
    const phase = getPhaseAfter(
      START,
      createTransition("inactive", IMMEDIATE),
      createTransition("background", IMMEDIATE),
    );
    expect(phase).toBe("locked");
  });
});
