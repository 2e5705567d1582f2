import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@spinward/domain";

import { getServerTime, recordServerTime, setClockOffset } from "./serverTime.js";

const PHONE_TIME = Date.UTC(2027, 0, 13, 12);

beforeEach(() => {
    jest.useFakeTimers({ now: PHONE_TIME });
    setClockOffset(0);
});

afterEach(() => {
    jest.useRealTimers();
});

test("a response corrects a phone whose clock is an hour behind", () => {
    recordServerTime(PHONE_TIME + HOUR_MS, PHONE_TIME - SECOND_MS);

    expect(getServerTime()).toBe(PHONE_TIME + HOUR_MS);
});

test("a response that waited while the app was suspended does not set the clock back", () => {
    const requestTime = PHONE_TIME - 10 * MINUTE_MS;

    recordServerTime(requestTime + SECOND_MS, requestTime);

    expect(getServerTime()).toBe(PHONE_TIME);
});
