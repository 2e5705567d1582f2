import { translateError } from "../../locales/translateError.js";
import NoticeStrip from "../common/NoticeStrip.jsx";

/** Explains the result of `useWriteRestriction`. It renders nothing without a restriction. */
export default function WriteRestrictionNotice({ restriction }) {
    if (!restriction) {
        return null;
    }
    const { reason, ...params } = restriction;
    return (
        <NoticeStrip
            tone={reason === "account-suspended" ? "error" : "warning"}
            message={translateError({ reason, params })}
        />
    );
}
