// A flash message's timer would crash the worker after the test file ends, and the query cache's
// seven-day timers would keep it alive.
const timers = [];

for (const name of ["setTimeout", "setInterval"]) {
    globalThis[name] = new Proxy(globalThis[name], {
        apply(startTimer, receiver, timerArguments) {
            timers.push(startTimer(...timerArguments));
            return timers.at(-1);
        },
    });
}

afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
