import { bracketPlayersFormSchema } from "@spinward/domain";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { translateError } from "../../../locales/translateError.js";
import FieldError from "../../common/FieldError.jsx";
import PillButton from "../../common/PillButton.jsx";

/**
 * A set-up screen's main button, under what is wrong with `playerNames` or with the `request`.
 * `onSubmit` receives whether the names are valid.
 */
export default function SetupFooter({ label, playerNames, request, onSubmit }) {
    const { t } = useTranslation();
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const issue = useMemo(
        () => bracketPlayersFormSchema.safeParse({ playerNames }).error?.issues[0],
        [playerNames],
    );

    function getErrorMessage() {
        // Every list starts too short, so that alone is no error until the first attempt.
        if (issue && (hasSubmitted || issue.code !== "too_small")) {
            const [, index] = issue.path;
            const message = translateError(issue);
            return index === undefined
                ? message
                : t("bracket.setup.playerError", { seed: index + 1, message });
        }
        return request.error && translateError(request.error);
    }

    function handleButtonPress() {
        setHasSubmitted(true);
        onSubmit(!issue);
    }

    return (
        <>
            <FieldError message={getErrorMessage()} />
            <PillButton label={label} pending={request.isPending} onPress={handleButtonPress} />
        </>
    );
}
