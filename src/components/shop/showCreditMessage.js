import { i18n } from "../../locales/i18n.js";
import { showFlashMessage } from "../layout/flashMessages.js";

/** Announces the result of a purchase or a retry, if it credited any diamonds. */
export function showCreditMessage({ diamondCount }) {
    if (diamondCount > 0) {
        showFlashMessage({ message: i18n.t("shop.credited", { count: diamondCount }) });
    }
}
