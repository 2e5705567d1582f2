import { z } from "zod/v3";

/** A document or request ID. The pattern excludes "/", so the value cannot address another path. */
export const identifierSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, "invalid-request");

/** The payload of a callable that takes no arguments. */
export const emptyRequestSchema = z.object({});
