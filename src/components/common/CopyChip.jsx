import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { showFlashMessage } from "../layout/flashMessages.js";
import FilterChip from "./FilterChip.jsx";

/** Copies `text` to the clipboard and reports the outcome. `label` defaults to "Copy". */
export default function CopyChip({ text, label, style }) {
    const { t } = useTranslation();

    async function handleCopy() {
        const isCopied = await setStringAsync(text);
        showFlashMessage(
            isCopied
                ? { message: t("common.copied"), tone: "success" }
                : { message: t("common.copyFailed"), tone: "error" },
        );
    }

    return (
        <FilterChip
            icon="content-copy"
            label={label ?? t("common.copy")}
            onPress={handleCopy}
            style={style}
        />
    );
}
