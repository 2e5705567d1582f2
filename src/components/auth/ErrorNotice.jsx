import { translateError } from "../../locales/translateError.js";
import NoticeStrip from "../common/NoticeStrip.jsx";

/** The translated cause of a failed request. It renders nothing without `error`. */
export default function ErrorNotice({ error }) {
    return error ? <NoticeStrip tone="error" message={translateError(error)} /> : null;
}
