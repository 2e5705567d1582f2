// Imported before dev/environment.js, which reads SPINWARD_HOST once.
import { networkInterfaces } from "node:os";

if (process.argv.includes("--lan") && !process.env.SPINWARD_HOST) {
    const lanInterface = Object.values(networkInterfaces())
        .flat()
        .find(({ family, internal }) => family === "IPv4" && !internal);
    if (!lanInterface) {
        console.error("--lan found no IPv4 network address. Join a network, or set SPINWARD_HOST.");
        process.exit(1);
    }
    process.env.SPINWARD_HOST = lanInterface.address;
}
