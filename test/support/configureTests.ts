import { DEFAULT_TIME_ZONE, setTimeZone } from "./timeZone";

// Once for the values that a test file computes at import, and again after a test changed it.
setTimeZone(DEFAULT_TIME_ZONE);
beforeEach(() => setTimeZone(DEFAULT_TIME_ZONE));
