import { getPorts } from "./ports.js";

export const LOOPBACK_HOST = "127.0.0.1";

/** The address at which the app reaches this machine; `npm run dev -- --lan` sets the LAN address. */
export const host = process.env.SPINWARD_HOST ?? LOOPBACK_HOST;

export const portOffset = Number(process.env.SPINWARD_PORT_OFFSET ?? 0);

export const ports = getPorts(portOffset);

export const bindHost = host === LOOPBACK_HOST ? LOOPBACK_HOST : "0.0.0.0";
