const { now: getActualTime } = Date;

afterEach(() => {
    Date.now = getActualTime;
});

/** Sets the phone's clock `offsetMs` ahead of the emulators' until the test ends. */
export function setPhoneClockAhead(offsetMs) {
    Date.now = () => getActualTime() + offsetMs;
}
