/** Asserts that a call to a callable function rejects with the reason code `expectedReason`. */
export async function expectRefusal(callPromise, expectedReason) {
    await expect(callPromise).rejects.toHaveProperty("details.reason", expectedReason);
}
