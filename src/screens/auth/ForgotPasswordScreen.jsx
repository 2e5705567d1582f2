import { zodResolver } from "@hookform/resolvers/zod";
import { passwordResetSchema } from "@spinward/domain";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import EmailField from "../../components/auth/EmailField.jsx";
import ErrorNotice from "../../components/auth/ErrorNotice.jsx";
import AppText from "../../components/common/AppText.jsx";
import EmptyState from "../../components/common/EmptyState.jsx";
import PillButton from "../../components/common/PillButton.jsx";
import SurfaceCard from "../../components/common/SurfaceCard.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import { usePasswordReset } from "../../data/authentication.js";

export default function ForgotPasswordScreen({ navigation, route }) {
    const { t } = useTranslation();
    const passwordReset = usePasswordReset();
    const form = useForm({
        resolver: zodResolver(passwordResetSchema),
        defaultValues: { email: route.params?.email ?? "" },
    });

    const handleSend = form.handleSubmit((values) => {
        if (!passwordReset.isPending) {
            passwordReset.mutate(values);
        }
    });

    return (
        <ScreenLayout scroll title={t("accounts.reset.title")}>
            {passwordReset.isSuccess ? (
                <EmptyState
                    icon="email-check-outline"
                    title={t("accounts.reset.sentTitle")}
                    message={t("accounts.reset.sentMessage", { email: passwordReset.variables.email })}
                    actionLabel={t("accounts.reset.backToLogin")}
                    onAction={() => navigation.popTo("Login")}
                    secondaryLabel={t("accounts.reset.sendAgain")}
                    onSecondaryAction={() => passwordReset.reset()}
                />
            ) : (
                <SurfaceCard>
                    <AppText>{t("accounts.reset.instructions")}</AppText>
                    <EmailField
                        autoFocus
                        control={form.control}
                        returnKeyType="send"
                        onSubmitEditing={handleSend}
                    />
                    <ErrorNotice error={passwordReset.error} />
                    <PillButton
                        label={t("accounts.reset.submit")}
                        pending={passwordReset.isPending}
                        onPress={handleSend}
                    />
                    <AppText variant="caption">{t("accounts.reset.providerHint")}</AppText>
                </SurfaceCard>
            )}
        </ScreenLayout>
    );
}
