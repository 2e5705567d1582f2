import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/services.js";
import { showFlashMessage } from "../layout/flashMessages.js";

/** Returns `openPage(path)`, which shows a public page in the in-app browser, in the app's language. */
export function usePublicPages() {
    const { t, i18n } = useTranslation();
    const { publicPagesUrl } = useServices().config;

    function openPage(path) {
        openBrowserAsync(`${publicPagesUrl}/${path}?lang=${i18n.language}`).catch(() =>
            showFlashMessage({ message: t("accounts.browserFailed"), tone: "error" }),
        );
    }

    return { openPage };
}
