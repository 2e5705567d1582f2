import { zodResolver } from "@hookform/resolvers/zod";
import { useIsFocused } from "@react-navigation/native";
import { COMMENT_MAX_LENGTH, commentFormSchema, countCharacters } from "@spinward/domain";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { usePostComment } from "../../data/comments.js";
import { translateError } from "../../locales/translateError.js";
import { colors, sizes, spacing, typography } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import FieldError from "../common/FieldError.jsx";
import FieldFrame from "../common/FieldFrame.jsx";
import RoundIconButton from "../common/RoundIconButton.jsx";
import DiscardSheet from "../modals/DiscardSheet.jsx";
import { useDiscardGuard } from "../modals/useDiscardGuard.js";
import { useWriteRestriction } from "../moderation/useWriteRestriction.js";
import WriteRestrictionNotice from "../moderation/WriteRestrictionNotice.jsx";

const INPUT_MAX_HEIGHT = 112;
const COUNTER_MIN_LENGTH = COMMENT_MAX_LENGTH - 60;

/** The comment field. Pass it to `ScreenLayout` as `footer`, which keeps it above the keyboard. */
export default function CommentComposer({ parentType, parentId }) {
    const { t } = useTranslation();
    const form = useForm({ resolver: zodResolver(commentFormSchema), defaultValues: { text: "" } });
    const {
        field: { ref, value, onChange },
        fieldState,
    } = useController({ control: form.control, name: "text" });
    const postComment = usePostComment({ parentType, parentId });
    const restriction = useWriteRestriction();
    const characterCount = countCharacters(value);
    const discardGuard = useDiscardGuard(useIsFocused() && characterCount > 0);

    function handleSend(values) {
        postComment.mutate(values, {
            // What was typed while the comment was being sent stays in the field.
            onSuccess() {
                const currentText = form.getValues("text");
                form.reset({
                    text: currentText.startsWith(value) ? currentText.slice(value.length) : currentText,
                });
            },
            onError(error) {
                const reason = error.reason === "permission-denied" ? "comment-denied" : error.reason;
                form.setError("text", { message: reason, params: error.params });
            },
        });
    }

    return (
        <>
            <WriteRestrictionNotice restriction={restriction} />
            {!restriction && <FieldError message={fieldState.error && translateError(fieldState.error)} />}
            <View style={styles.row}>
                <View style={styles.field}>
                    <FieldFrame invalid={fieldState.invalid}>
                        <TextInput
                            ref={ref}
                            multiline
                            aria-label={t("board.comments.placeholder")}
                            aria-invalid={fieldState.invalid}
                            placeholder={t("board.comments.placeholder")}
                            placeholderTextColor={colors.onSurfaceVariant}
                            selectionColor={colors.primary}
                            keyboardAppearance="dark"
                            value={value}
                            onChangeText={onChange}
                            style={styles.input}
                        />
                    </FieldFrame>
                </View>
                <RoundIconButton
                    variant="primary"
                    icon={postComment.isPending ? "timer-sand" : "send"}
                    label={t("board.comments.send")}
                    disabled={characterCount === 0 || postComment.isPending || Boolean(restriction)}
                    onPress={form.handleSubmit(handleSend)}
                    style={styles.sendButton}
                />
            </View>
            {characterCount >= COUNTER_MIN_LENGTH && (
                <AppText
                    variant="caption"
                    align="right"
                    color={characterCount > COMMENT_MAX_LENGTH ? colors.error : undefined}
                >
                    {`${characterCount}/${COMMENT_MAX_LENGTH}`}
                </AppText>
            )}
            <DiscardSheet guard={discardGuard} />
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
    field: { flex: 1 },
    input: {
        flex: 1,
        alignSelf: "center",
        maxHeight: INPUT_MAX_HEIGHT,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: spacing.sm,
        fontSize: typography.body.fontSize,
        color: colors.onSurface,
    },
    sendButton: { marginBottom: (sizes.field - sizes.touchTarget) / 2 },
});
