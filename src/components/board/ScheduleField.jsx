import { CHALLENGE_MAX_LEAD_DAYS, DAY_MS, MINUTE_MS } from "@spinward/domain";
import { set as setDateParts } from "date-fns/set";
import { startOfDay } from "date-fns/startOfDay";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DatePickerModal, en, registerTranslation, TimePickerModal, zhTW } from "react-native-paper-dates";

import { useServerTime } from "../../data/core/serverTime.js";
import { translateError } from "../../locales/translateError.js";
import { spacing } from "../../theme/theme.js";
import { formatClockTime, formatDay } from "../../utils/formatting.js";
import FieldError from "../common/FieldError.jsx";
import SelectField from "../common/SelectField.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";

registerTranslation("en", en);
registerTranslation("zh-TW", zhTW);

/** The date and the time of a scheduled challenge, bound to a react-hook-form field of epoch milliseconds. */
export default function ScheduleField({ control, name }) {
    const { t, i18n } = useTranslation();
    const { field, fieldState } = useController({ control, name });
    const isCompact = useIsCompactScreen();
    const [openPicker, setOpenPicker] = useState(null);
    const now = useServerTime(MINUTE_MS);
    const scheduledDate = new Date(field.value);
    const lastDate = new Date(now + CHALLENGE_MAX_LEAD_DAYS * DAY_MS);

    function applyDateParts(dateParts) {
        field.onChange(setDateParts(scheduledDate, dateParts).getTime());
        setOpenPicker(null);
    }

    function handleDateConfirm({ date = scheduledDate }) {
        applyDateParts({ year: date.getFullYear(), month: date.getMonth(), date: date.getDate() });
    }

    // The picker can report midnight as hour 24, which would move the chosen date.
    function handleTimeConfirm({ hours, minutes }) {
        applyDateParts({ hours: hours === 24 ? 0 : hours, minutes });
    }

    return (
        <View style={styles.field}>
            <View style={styles.row}>
                <SelectField
                    icon="calendar"
                    label={t("board.form.date")}
                    value={formatDay(field.value, now)}
                    onPress={() => setOpenPicker("date")}
                    style={styles.picker}
                />
                <SelectField
                    icon="clock-outline"
                    label={t("board.form.time")}
                    value={formatClockTime(field.value)}
                    onPress={() => setOpenPicker("time")}
                    style={styles.picker}
                />
            </View>
            <FieldError message={fieldState.error && translateError(fieldState.error)} />
            {openPicker === "date" && (
                <DatePickerModal
                    visible
                    mode="single"
                    locale={i18n.language}
                    date={scheduledDate}
                    validRange={{ startDate: startOfDay(now), endDate: lastDate }}
                    startYear={new Date(now).getFullYear()}
                    endYear={lastDate.getFullYear()}
                    placeholder={t("board.form.date")}
                    saveLabel={t("common.done")}
                    onConfirm={handleDateConfirm}
                    onDismiss={() => setOpenPicker(null)}
                />
            )}
            {openPicker === "time" && (
                <TimePickerModal
                    visible
                    use24HourClock
                    locale={i18n.language}
                    hours={scheduledDate.getHours()}
                    minutes={scheduledDate.getMinutes()}
                    // The clock face is wider than a small phone.
                    defaultInputType={isCompact ? "keyboard" : "picker"}
                    label={t("board.form.chooseTime")}
                    cancelLabel={t("common.cancel")}
                    confirmLabel={t("common.done")}
                    onConfirm={handleTimeConfirm}
                    onDismiss={() => setOpenPicker(null)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.xs },
    row: { flexDirection: "row", gap: spacing.gap },
    picker: { flex: 1 },
});
