import { defineCallable } from "../core/defineCallable.js";
import { createRefusal } from "../core/refusals.js";

export function defineModeratorCallable(schema, handleRequest) {
    return defineCallable({ schema }, (request) => {
        if (!request.account.roles.includes("moderator")) {
            throw createRefusal("moderator-required", 'The caller lacks the role "moderator".');
        }
        return handleRequest(request);
    });
}
