export const SEPARATE_PORT_OFFSET = 50;

// Imported before dev/environment.js by the commands that start emulators for one run, so that they
// can run beside `npm run dev` or `npm run emulators` and never see their data.
process.env.SPINWARD_PORT_OFFSET = String(
    Number(process.env.SPINWARD_PORT_OFFSET ?? 0) + SEPARATE_PORT_OFFSET,
);
