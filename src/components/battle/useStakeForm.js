import { zodResolver } from "@hookform/resolvers/zod";
import { createStakeFormSchema, getPlayerStake } from "@spinward/domain";
import { useController, useForm } from "react-hook-form";

import { useSession } from "../../context/session.js";
import { useConfirmStake, useRetractStake } from "../../data/matches.js";
import { translateError } from "../../locales/translateError.js";
import { showErrorMessage } from "../layout/flashMessages.js";

const DEFAULT_STAKE = 10;

/** The stake that the user is choosing. Changing a confirmed stake withdraws its confirmation on the server. */
export function useStakeForm(match, balance) {
    const { userId } = useSession();
    const submitted = getPlayerStake(match, userId);
    const confirmStake = useConfirmStake({ onError: showErrorMessage });
    const retractStake = useRetractStake({ onError: showErrorMessage });
    const form = useForm({
        mode: "onChange",
        resolver: zodResolver(createStakeFormSchema(balance)),
        defaultValues: { stake: Math.min(submitted.stake ?? DEFAULT_STAKE, balance) },
    });
    const { field, fieldState } = useController({ control: form.control, name: "stake" });

    function changeStake(stake) {
        field.onChange(stake);
        if (submitted.isConfirmed && stake !== submitted.stake && !retractStake.isPending) {
            retractStake.mutate({ matchId: match.id });
        }
    }

    return {
        stake: field.value,
        error: fieldState.error && translateError(fieldState.error),
        isConfirmed: submitted.isConfirmed && submitted.stake === field.value,
        isConfirming: confirmStake.isPending,
        changeStake,
        submitStake: form.handleSubmit(({ stake }) =>
            confirmStake.mutate({ matchId: match.id, stake, targetPoints: match.targetPoints }),
        ),
    };
}
