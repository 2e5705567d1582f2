import { useSyncExternalStore } from "react";

const listeners = new Set();
let dialogIds = [];

function setDialogIds(nextDialogIds) {
    dialogIds = nextDialogIds;
    listeners.forEach((listener) => listener());
}

function subscribeToDialogs(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

/** Records `dialogId` as the topmost dialog. Returns the function that removes the record. */
export function registerDialog(dialogId) {
    setDialogIds([...dialogIds, dialogId]);
    return () => setDialogIds(dialogIds.filter((id) => id !== dialogId));
}

/** True while a dialog other than `ownDialogId` is topmost. */
export function useIsCoveredByDialog(ownDialogId) {
    return useSyncExternalStore(
        subscribeToDialogs,
        () => dialogIds.length > 0 && dialogIds.at(-1) !== ownDialogId,
    );
}
