import { useQuery } from "@tanstack/react-query";
import { collection, doc, limit, query, runTransaction, where } from "firebase/firestore";
import { useEffect, useEffectEvent } from "react";

import { useServices } from "../context/services.js";
import { useSession } from "../context/session.js";
import { useAction } from "./core/actions.js";
import { useLiveRows } from "./core/liveQueries.js";
import { updateOwnedDocument } from "./core/ownedWrites.js";
import { runRequest } from "./core/requestErrors.js";
import { readRows, usePagedQuery } from "./core/serverQueries.js";
import { useProfilePrefetch } from "./profiles.js";

const LIST_KEY = ["notifications"];
// The badge shows "9+" from ten on.
const UNREAD_COUNT_LIMIT = 10;
const MARK_BATCH_SIZE = 200;

function getNotificationsPath(userId) {
    return `users/${userId}/notifications`;
}

function buildUnreadQuery(firestore, userId, rowLimit) {
    return query(
        collection(firestore, getNotificationsPath(userId)),
        where("read", "==", false),
        limit(rowLimit),
    );
}

function useUnreadNotificationIds() {
    const { userId } = useSession();
    const { data: unreadRows } = useLiveRows({
        queryKey: ["unreadNotifications"],
        buildQuery: (firestore) => buildUnreadQuery(firestore, userId, UNREAD_COUNT_LIMIT),
        persist: true,
    });
    return unreadRows?.map(({ id }) => id) ?? [];
}

export function useUnreadNotificationCount() {
    return useUnreadNotificationIds().length;
}

/** The paged list with its `unreadCount`. It is read again whenever the unread entries change. */
export function useNotifications() {
    const { userId } = useSession();
    const unreadIds = useUnreadNotificationIds();
    const unreadKey = unreadIds.join();
    const listQuery = usePagedQuery({
        queryKey: LIST_KEY,
        buildQuery: (firestore) => collection(firestore, getNotificationsPath(userId)),
        persist: true,
    });
    useProfilePrefetch(listQuery.rows.map(({ actorId }) => actorId));
    const refetch = useEffectEvent(() => listQuery.refetch());

    useEffect(() => {
        refetch();
    }, [unreadKey]);

    return { ...listQuery, unreadCount: unreadIds.length };
}

export function useMarkNotificationRead() {
    return useAction(
        (notificationId, { firebase, userId }) =>
            updateOwnedDocument(firebase, `${getNotificationsPath(userId)}/${notificationId}`, {
                read: true,
            }),
        { invalidates: [LIST_KEY] },
    );
}

async function markAllRead(firestore, userId) {
    let unreadRows;
    do {
        unreadRows = await readRows(buildUnreadQuery(firestore, userId, MARK_BATCH_SIZE));
        const references = unreadRows.map(({ id }) => doc(firestore, getNotificationsPath(userId), id));
        await runTransaction(firestore, async (transaction) => {
            references.forEach((reference) => transaction.update(reference, { read: true }));
        });
    } while (unreadRows.length === MARK_BATCH_SIZE);
}

export function useMarkAllNotificationsRead(options) {
    return useAction((_, { firebase, userId }) => runRequest(() => markAllRead(firebase.firestore, userId)), {
        invalidates: [LIST_KEY],
        ...options,
    });
}

/** Registers this device once per session. Returns its token, null without device push, or undefined until known. */
export function usePushToken() {
    const { pushService } = useServices();
    return useQuery({ queryKey: ["pushToken"], queryFn: () => pushService.register(), staleTime: "static" })
        .data;
}
