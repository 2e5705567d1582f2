import { parsePlayerNames } from "@spinward/domain";
import { useMemo, useState } from "react";

/**
 * The player list being edited. `names` includes the names in `typedText`, so the list previews them as they are
 * typed or pasted. `setNames` replaces the whole list and empties the text.
 */
export function usePlayerList(initialNames) {
    const [addedNames, setAddedNames] = useState(initialNames);
    const [typedText, setTypedText] = useState("");
    const names = useMemo(() => [...addedNames, ...parsePlayerNames(typedText)], [addedNames, typedText]);

    function setNames(nextNames) {
        setAddedNames(nextNames);
        setTypedText("");
    }

    function replacePlayer(index, name, nextIndex) {
        const nextNames = names.filter((_, otherIndex) => otherIndex !== index);
        nextNames.splice(nextIndex, 0, name);
        setNames(nextNames);
    }

    return {
        names,
        typedText,
        typedCount: names.length - addedNames.length,
        hasChanges: names.join("\n") !== initialNames.join("\n"),
        setTypedText,
        setNames,
        // Functional, because an import finishes later and the list may have changed meanwhile.
        appendNames: (newNames) => setAddedNames((currentNames) => [...currentNames, ...newNames]),
        replacePlayer,
        removePlayer: (index) => setNames(names.filter((_, otherIndex) => otherIndex !== index)),
    };
}
