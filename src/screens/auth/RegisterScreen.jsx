import { zodResolver } from "@hookform/resolvers/zod";
import { PASSWORD_MIN_LENGTH, registrationSchema } from "@spinward/domain";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import CredentialFields from "../../components/auth/CredentialFields.jsx";
import NewProfileSection from "../../components/auth/NewProfileSection.jsx";
import { NEW_PROFILE_DEFAULTS, setRequestError } from "../../components/auth/newProfileForm.js";
import SurfaceCard from "../../components/common/SurfaceCard.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import DiscardSheet from "../../components/modals/DiscardSheet.jsx";
import { useDiscardGuard } from "../../components/modals/useDiscardGuard.js";
import { useRegistration } from "../../data/authentication.js";

export default function RegisterScreen() {
    const { t } = useTranslation();
    const registration = useRegistration();
    const form = useForm({
        resolver: zodResolver(registrationSchema),
        defaultValues: { ...NEW_PROFILE_DEFAULTS, email: "", password: "" },
    });
    const discardGuard = useDiscardGuard(form.formState.isDirty);

    const handleRegister = form.handleSubmit((values) =>
        registration.mutate(values, { onError: (error) => setRequestError(form, error) }),
    );

    return (
        <ScreenLayout scroll title={t("accounts.register.title")}>
            <SurfaceCard>
                <CredentialFields
                    form={form}
                    hint={t("accounts.register.passwordHint", { limit: PASSWORD_MIN_LENGTH })}
                    autoComplete="new-password"
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus("nickname")}
                />
            </SurfaceCard>
            <NewProfileSection
                control={form.control}
                submitLabel={t("accounts.register.submit")}
                pending={registration.isPending}
                onSubmit={handleRegister}
            />
            <DiscardSheet guard={discardGuard} />
        </ScreenLayout>
    );
}
