import { zodResolver } from "@hookform/resolvers/zod";
import { loginSchema } from "@spinward/domain";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import CredentialFields from "../../components/auth/CredentialFields.jsx";
import ErrorNotice from "../../components/auth/ErrorNotice.jsx";
import LegalLinks from "../../components/auth/LegalLinks.jsx";
import ProviderButton from "../../components/auth/ProviderButton.jsx";
import AppText from "../../components/common/AppText.jsx";
import BrandMark from "../../components/common/BrandMark.jsx";
import PillButton from "../../components/common/PillButton.jsx";
import SurfaceCard from "../../components/common/SurfaceCard.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import { useIsCompactScreen } from "../../components/layout/useIsCompactScreen.js";
import { useServices } from "../../context/services.js";
import { useEmailSignIn, useProviderSignIn } from "../../data/authentication.js";
import { colors, spacing } from "../../theme/theme.js";

const COMPACT_MARK_SIZE = 64;

export default function LoginScreen({ navigation }) {
    const { t } = useTranslation();
    const { signInProviders } = useServices();
    const isCompact = useIsCompactScreen();
    const form = useForm({ resolver: zodResolver(loginSchema), defaultValues: { email: "", password: "" } });
    const emailSignIn = useEmailSignIn();
    const providerSignIn = useProviderSignIn();
    const isPending = emailSignIn.isPending || providerSignIn.isPending;
    const pendingProvider = providerSignIn.isPending ? providerSignIn.variables : null;

    const handleEmailSignIn = form.handleSubmit((values) => {
        if (!isPending) {
            Keyboard.dismiss();
            providerSignIn.reset();
            emailSignIn.mutate(values);
        }
    });

    function handleProviderSignIn(provider) {
        emailSignIn.reset();
        form.clearErrors();
        providerSignIn.mutate(provider);
    }

    return (
        <ScreenLayout scroll header="none" backdrop="brand" contentStyle={styles.content}>
            <View style={styles.brand}>
                <BrandMark size={isCompact ? COMPACT_MARK_SIZE : undefined} />
                <AppText color={colors.onSurfaceVariant} align="center">
                    {t("accounts.login.tagline")}
                </AppText>
            </View>
            <SurfaceCard>
                <CredentialFields
                    form={form}
                    autoComplete="current-password"
                    returnKeyType="go"
                    onSubmitEditing={handleEmailSignIn}
                />
                <PillButton
                    variant="text"
                    label={t("accounts.login.forgotPassword")}
                    disabled={isPending}
                    onPress={() => navigation.navigate("ForgotPassword", { email: form.getValues("email") })}
                    style={styles.forgotPassword}
                />
                <ErrorNotice error={emailSignIn.error} />
                <PillButton
                    label={t("accounts.login.submit")}
                    pending={emailSignIn.isPending}
                    disabled={providerSignIn.isPending}
                    onPress={handleEmailSignIn}
                />
                <AppText variant="caption" align="center">
                    {t("accounts.login.or")}
                </AppText>
                <ErrorNotice error={providerSignIn.error} />
                {signInProviders.map((provider) => (
                    <ProviderButton
                        key={provider.name}
                        providerName={provider.name}
                        pending={provider === pendingProvider}
                        disabled={isPending && provider !== pendingProvider}
                        onPress={() => handleProviderSignIn(provider)}
                    />
                ))}
            </SurfaceCard>
            <View style={styles.registration}>
                <AppText>{t("accounts.login.newHere")}</AppText>
                <PillButton
                    variant="text"
                    label={t("accounts.login.register")}
                    disabled={isPending}
                    onPress={() => navigation.navigate("Register")}
                />
            </View>
            <LegalLinks />
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    content: { gap: 0, paddingBottom: spacing.sm },
    brand: { flexGrow: 1, justifyContent: "center", paddingBottom: spacing.xl },
    forgotPassword: { alignSelf: "flex-end", marginVertical: -spacing.md + spacing.xxs },
    registration: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center" },
});
