import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { BRACKET_LIMITS, bracketDetailsFormSchema } from "@spinward/domain";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreateBracket } from "../../../data/brackets/brackets.js";
import FormTextField from "../../common/FormTextField.jsx";
import ScreenLayout from "../../layout/ScreenLayout.jsx";
import DiscardSheet from "../../modals/DiscardSheet.jsx";
import { useDiscardGuard } from "../../modals/useDiscardGuard.js";
import PlayerListEditor from "./PlayerListEditor.jsx";
import SetupFooter from "./SetupFooter.jsx";
import { usePlayerList } from "./usePlayerList.js";

export default function NewBracketForm({ tournamentId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [requestId] = useState(randomUUID);
    const form = useForm({
        resolver: zodResolver(bracketDetailsFormSchema),
        defaultValues: { title: "", password: "" },
    });
    const playerList = usePlayerList([]);
    const creation = useCreateBracket();
    const guard = useDiscardGuard(form.formState.isDirty || playerList.hasChanges);
    const listRef = useRef(null);

    function createBracket(details) {
        const request = { ...details, playerNames: playerList.names, tournamentId, requestId };
        creation.mutate(request, {
            onSuccess({ shareSlug }) {
                guard.allowLeave();
                navigation.replace("Bracket", { shareSlug });
            },
        });
    }

    function handleCreate(areNamesValid) {
        form.handleSubmit(
            (details) => areNamesValid && createBracket(details),
            () => listRef.current.scrollToOffset({ offset: 0 }),
        )();
    }

    const footer = (
        <SetupFooter
            label={t("bracket.setup.create")}
            playerNames={playerList.names}
            request={creation}
            onSubmit={handleCreate}
        />
    );
    return (
        <ScreenLayout header="close" title={t("bracket.list.create")} footer={footer}>
            <PlayerListEditor playerList={playerList} tournamentId={tournamentId} listRef={listRef}>
                <FormTextField
                    control={form.control}
                    name="title"
                    label={t("bracket.setup.titleField")}
                    maxCharacters={BRACKET_LIMITS.titleLength}
                    returnKeyType="next"
                    onSubmitEditing={() => form.setFocus("password")}
                />
                <FormTextField
                    password
                    control={form.control}
                    name="password"
                    label={t("bracket.access.password")}
                    hint={t("bracket.setup.passwordHint")}
                    autoComplete="off"
                    returnKeyType="done"
                />
            </PlayerListEditor>
            <DiscardSheet guard={guard} />
        </ScreenLayout>
    );
}
