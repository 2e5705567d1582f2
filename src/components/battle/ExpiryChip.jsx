import { SECOND_MS } from "@spinward/domain";
import { useTranslation } from "react-i18next";

import { useServerTime } from "../../data/core/serverTime.js";
import FilterChip from "../common/FilterChip.jsx";

const SECONDS_PER_MINUTE = 60;

/** Counts down to `expiresAt` by the server's clock. */
export default function ExpiryChip({ expiresAt }) {
    const { t } = useTranslation();
    const now = useServerTime(SECOND_MS);
    const seconds = Math.max(0, Math.floor((expiresAt - now) / SECOND_MS));
    const time = `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${`${seconds % SECONDS_PER_MINUTE}`.padStart(2, "0")}`;
    return (
        <FilterChip
            icon="timer-outline"
            label={
                seconds > 0 ? t("battle.waiting.expiresIn", { time }) : t("battle.ended.code-expired.title")
            }
        />
    );
}
