// Under load the Firestore emulator occasionally corrupts a gRPC listen stream. The SDK then reads a
// nonsensical message length and backs off for a minute.
const CORRUPTED_STREAM_PATTERN = /RESOURCE_EXHAUSTED: Received message larger than max/;

/** Gives a failed test a second attempt only if its first one logged that fault. Call it in a set-up file. */
export function retryAfterStreamCorruption(consoleMessages) {
    const hadCorruptionByTestName = new Map();
    jest.retryTimes(1, { logErrorsBeforeRetry: true });

    beforeEach(() => {
        if (hadCorruptionByTestName.get(expect.getState().currentTestName) === false) {
            throw new Error("The first attempt failed without an emulator fault. Its error is logged above.");
        }
    });

    afterEach(() => {
        const hadCorruption = consoleMessages.some((message) => CORRUPTED_STREAM_PATTERN.test(message));
        hadCorruptionByTestName.set(expect.getState().currentTestName, hadCorruption);
    });
}
