import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useSession } from "../../context/session.js";

/** Reopens the match that was active at launch or sign-in, unless a link has opened another screen. */
export default function ActiveMatchResumer() {
    const navigation = useNavigation();
    const { account } = useSession();
    const [matchId] = useState(account.activeMatchId);

    useEffect(() => {
        if (matchId && navigation.isFocused()) {
            navigation.navigate("Match", { matchId });
        }
    }, [navigation, matchId]);

    return null;
}
