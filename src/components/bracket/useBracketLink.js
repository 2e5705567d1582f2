import { useTranslation } from "react-i18next";
import { Share } from "react-native";

import { useServices } from "../../context/services.js";
import { showFlashMessage } from "../layout/flashMessages.js";

/** Returns a bracket's read-only `link`, and `shareLink(lines)`, which shares its title, `lines` and the link. */
export function useBracketLink({ shareSlug, title }) {
    const { t } = useTranslation();
    const link = `${useServices().config.publicPagesUrl}/bracket/${shareSlug}`;

    function shareLink(lines = []) {
        Share.share({ message: [title, ...lines, link].join("\n") }).catch(() =>
            showFlashMessage({ message: t("bracket.share.failed"), tone: "error" }),
        );
    }

    return { link, shareLink };
}
