import { zodResolver } from "@hookform/resolvers/zod";
import {
    CHALLENGE_NOTE_MAX_LENGTH,
    CHALLENGE_VENUE_MAX_LENGTH,
    citySchema,
    createChallengeFormSchema,
    HOUR_MS,
    MINUTE_MS,
} from "@spinward/domain";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import ModeField from "../../components/board/ModeField.jsx";
import ScheduleField from "../../components/board/ScheduleField.jsx";
import CityField from "../../components/common/CityField.jsx";
import FormTextField from "../../components/common/FormTextField.jsx";
import PillButton from "../../components/common/PillButton.jsx";
import { showErrorMessage, showFlashMessage } from "../../components/layout/flashMessages.js";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import DiscardSheet from "../../components/modals/DiscardSheet.jsx";
import { useDiscardGuard } from "../../components/modals/useDiscardGuard.js";
import { useWriteRestriction } from "../../components/moderation/useWriteRestriction.js";
import WriteRestrictionNotice from "../../components/moderation/WriteRestrictionNotice.jsx";
import { useSession } from "../../context/session.js";
import { usePostChallenge } from "../../data/challenges.js";
import { getServerTime } from "../../data/core/serverTime.js";

const formSchema = createChallengeFormSchema(getServerTime);
const SUGGESTED_TIME_STEP_MS = 30 * MINUTE_MS;

/** The first full or half hour that is at least an hour ahead. */
function getSuggestedTime() {
    return Math.ceil((getServerTime() + HOUR_MS) / SUGGESTED_TIME_STEP_MS) * SUGGESTED_TIME_STEP_MS;
}

export default function NewChallengeScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { profile } = useSession();
    const form = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: {
            mode: "instant",
            city: citySchema.catch(profile.homeCity).parse(route.params?.city),
            venue: "",
            note: "",
            scheduledAt: null,
        },
    });
    const { control } = form;
    const [mode, venue, note] = useWatch({ control, name: ["mode", "venue", "note"] });
    const discardGuard = useDiscardGuard(Boolean(venue || note));
    const restriction = useWriteRestriction();
    const postChallenge = usePostChallenge();

    function handleModeChange(nextMode) {
        form.setValue("scheduledAt", form.getValues("scheduledAt") ?? getSuggestedTime());
        form.setValue("mode", nextMode);
    }

    function handlePost(values) {
        postChallenge.mutate(values, {
            onSuccess() {
                discardGuard.allowLeave();
                navigation.popTo("Tabs", { screen: "Board", params: { city: values.city, filter: "all" } });
                showFlashMessage({ message: t("board.form.posted") });
            },
            onError: showErrorMessage,
        });
    }

    return (
        <ScreenLayout
            scroll
            header="close"
            title={t("board.form.title")}
            toolbar={<WriteRestrictionNotice restriction={restriction} />}
            footer={
                <PillButton
                    label={t("board.form.submit")}
                    pending={postChallenge.isPending}
                    disabled={Boolean(restriction)}
                    onPress={form.handleSubmit(handlePost)}
                />
            }
        >
            <ModeField value={mode} onChange={handleModeChange} />
            {mode === "scheduled" && <ScheduleField control={control} name="scheduledAt" />}
            <CityField control={control} name="city" />
            <FormTextField
                control={control}
                name="venue"
                label={t("board.form.venue")}
                hint={t("board.form.venueHint")}
                maxCharacters={CHALLENGE_VENUE_MAX_LENGTH}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus("note")}
            />
            <FormTextField
                multiline
                control={control}
                name="note"
                label={t("board.form.note")}
                hint={t("board.form.noteHint")}
                maxCharacters={CHALLENGE_NOTE_MAX_LENGTH}
            />
            <DiscardSheet guard={discardGuard} />
        </ScreenLayout>
    );
}
