import { getWriteRestriction } from "@spinward/domain";
import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useServices } from "../../context/services.js";
import { useSession } from "../../context/session.js";
import { callFunction } from "./callFunction.js";
import { convertToRequestError, RequestError } from "./requestErrors.js";
import { getServerTime } from "./serverTime.js";

/** Security rules give no reason for a denial, so the account's state supplies one where it can. */
function explainDenial(error, account) {
    const restriction =
        error.reason === "permission-denied" && account && getWriteRestriction(account, getServerTime());
    return restriction
        ? new RequestError(restriction.reason, { minutes: restriction.minutes }, error)
        : error;
}

/**
 * A TanStack mutation that is never queued or retried, and whose `error` is a RequestError.
 *
 * @param {Function} runAction Receives `(variables, { firebase, userId })`.
 * @param {object} [options] `invalidates` lists the query keys to refresh on success; the rest goes to useMutation.
 */
export function useAction(runAction, { invalidates = [], onSuccess, ...options } = {}) {
    const { firebase } = useServices();
    const { userId, account } = useSession();
    const queryClient = useQueryClient();
    return useMutation({
        ...options,
        networkMode: "always",
        async mutationFn(variables) {
            try {
                return await runAction(variables, { firebase, userId });
            } catch (error) {
                throw explainDenial(convertToRequestError(error), account);
            }
        },
        onSuccess(...results) {
            invalidates.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
            return onSuccess?.(...results);
        },
    });
}

/** An action that sends its variables to a Cloud Function. Takes useAction's options and `timeoutMs`. */
export function useCallable(functionName, { timeoutMs, ...options } = {}) {
    return useAction(
        (payload, { firebase }) => callFunction(firebase, functionName, payload, { timeoutMs }),
        options,
    );
}
