import { useNavigation } from "@react-navigation/native";
import { BRACKET_SECTIONS, describeBracket } from "@spinward/domain";
import { memo, useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../context/connectivity.js";
import { useSession } from "../../context/session.js";
import { useBracketRole } from "../../data/brackets/editAccess.js";
import NoticeStrip from "../common/NoticeStrip.jsx";
import ScreenLayout from "../layout/ScreenLayout.jsx";
import BracketContent from "./BracketContent.jsx";
import BracketHeaderActions from "./BracketHeaderActions.jsx";
import BracketProgressBar from "./BracketProgressBar.jsx";
import BracketViewChips from "./BracketViewChips.jsx";
import BracketMenu from "./sheets/BracketMenu.jsx";
import MatchSheet from "./sheets/MatchSheet.jsx";
import PlayerSearchSheet from "./sheets/PlayerSearchSheet.jsx";
import RoundPickerSheet from "./sheets/RoundPickerSheet.jsx";
import ShareSheet from "./sheets/ShareSheet.jsx";
import UnlockSheet from "./sheets/UnlockSheet.jsx";

// Where a user without a profile continues, by session status.
const ONBOARDING_ROUTES = { signedOut: "Login", connecting: "Connecting", needsProfile: "ProfileSetup" };

/** The screen of a bracket. `isDisconnected` tells that its listeners have lost the server. */
function BracketLayout({ bracket, results, isDisconnected, updatedAt }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { status } = useSession();
    const isOnline = useIsOnline();
    const role = useBracketRole(bracket);
    const state = useMemo(
        () => describeBracket(bracket.playerNames, results),
        [bracket.playerNames, results],
    );
    const { readyMatches, playedCount, matchCount } = state;
    const gridRef = useRef(null);
    // Each jump has its own `key`, so the content mounts again at the new position.
    const [position, setPosition] = useState({ view: "winners", key: 0 });
    const [isListMode, setIsListMode] = useState(false);
    const [selectedSlot, setSelectedSlot] = useState(null);
    const [sheetName, setSheetName] = useState(null);
    const { view } = position;
    const canEdit = role === "owner" || role === "editor";

    // Stable callbacks let the memoised controls skip the render that each arriving result causes.
    const handleSheetClose = useCallback(() => setSheetName(null), []);
    const handleJump = useCallback((nextView, focusedSlot, highlightedSeed) => {
        setPosition(({ key }) => ({ view: nextView, focusedSlot, highlightedSeed, key: key + 1 }));
        setSheetName(null);
    }, []);
    const handleFit = useCallback(() => gridRef.current?.toggleFit(), []);

    function handleToggleListMode() {
        setIsListMode(!isListMode);
        handleJump(BRACKET_SECTIONS.includes(view) ? view : "winners");
    }

    function handleRequestAccess() {
        if (role === "guest") {
            navigation.navigate(ONBOARDING_ROUTES[status]);
        } else {
            setSheetName("unlock");
        }
    }

    const accessLabel = t(role === "guest" ? "bracket.access.signIn" : "bracket.access.unlock");
    const toolbar = (
        <>
            {isOnline && isDisconnected && <NoticeStrip icon="sync" message={t("bracket.reconnecting")} />}
            {isOnline && !isDisconnected && !canEdit && (
                <NoticeStrip
                    tone="info"
                    icon="eye-outline"
                    title={t(role === "expired" ? "bracket.access.ended" : "bracket.access.viewOnly")}
                    actionLabel={accessLabel}
                    onAction={handleRequestAccess}
                />
            )}
            <BracketViewChips view={view} readyCount={readyMatches.length} onChange={handleJump} />
        </>
    );
    const footer = (
        <BracketProgressBar
            playedCount={playedCount}
            matchCount={matchCount}
            onOpenSheet={setSheetName}
            onFit={BRACKET_SECTIONS.includes(view) && !isListMode ? handleFit : null}
        />
    );

    return (
        <ScreenLayout
            title={bracket.title}
            actions={<BracketHeaderActions onOpenSheet={setSheetName} />}
            toolbar={toolbar}
            footer={footer}
            updatedAt={updatedAt}
        >
            <BracketContent
                key={position.key}
                bracket={bracket}
                state={state}
                view={view}
                isListMode={isListMode}
                gridRef={gridRef}
                focusedSlot={position.focusedSlot}
                highlightedSeed={position.highlightedSeed}
                onChangeView={handleJump}
                onSelectMatch={setSelectedSlot}
            />
            {selectedSlot && (
                <MatchSheet
                    bracket={bracket}
                    results={results}
                    match={state.matches.find(({ slot }) => slot === selectedSlot)}
                    role={role}
                    accessLabel={accessLabel}
                    onRequestAccess={handleRequestAccess}
                    onClose={() => setSelectedSlot(null)}
                />
            )}
            {sheetName === "search" && (
                <PlayerSearchSheet
                    playerNames={bracket.playerNames}
                    state={state}
                    onJump={handleJump}
                    onClose={handleSheetClose}
                />
            )}
            {sheetName === "rounds" && (
                <RoundPickerSheet
                    rounds={state.rounds}
                    isListMode={isListMode}
                    onToggleListMode={handleToggleListMode}
                    onJump={handleJump}
                    onClose={handleSheetClose}
                />
            )}
            {sheetName === "share" && <ShareSheet bracket={bracket} onClose={handleSheetClose} />}
            {sheetName === "unlock" && (
                <UnlockSheet
                    bracket={bracket}
                    message={t("bracket.access.unlockMessage")}
                    onClose={handleSheetClose}
                />
            )}
            <BracketMenu
                bracket={bracket}
                role={role}
                onChangeView={handleJump}
                visible={sheetName === "menu"}
                onClose={handleSheetClose}
            />
        </ScreenLayout>
    );
}

export default memo(BracketLayout);
