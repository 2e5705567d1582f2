import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../theme/theme.js";
import NoticeStrip from "../../common/NoticeStrip.jsx";
import BottomSheet from "../../modals/BottomSheet.jsx";
import BracketList from "../lists/BracketList.jsx";
import PlayerListTools from "./PlayerListTools.jsx";
import SeedForm from "./SeedForm.jsx";
import SeedRow from "./SeedRow.jsx";

/** The scrolling body of a set-up screen: `children`, then the tools and the rows of `playerList`. */
export default function PlayerListEditor({
    playerList,
    tournamentId,
    isSeedingLocked = false,
    listRef,
    children,
}) {
    const { t } = useTranslation();
    const [editedIndex, setEditedIndex] = useState(null);
    const { names } = playerList;

    function handlePlayerSubmit({ name, seed }) {
        playerList.replacePlayer(editedIndex, name, seed - 1);
        setEditedIndex(null);
    }

    function handlePlayerRemove() {
        playerList.removePlayer(editedIndex);
        setEditedIndex(null);
    }

    function renderPlayer({ item: name, index }) {
        return (
            <SeedRow
                name={name}
                seed={index + 1}
                isLast={index === names.length - 1}
                onEdit={() => setEditedIndex(index)}
                onMove={
                    isSeedingLocked
                        ? undefined
                        : (offset) => playerList.replacePlayer(index, name, index + offset)
                }
            />
        );
    }

    const header = (
        <View style={styles.header}>
            {children}
            {isSeedingLocked ? (
                <NoticeStrip tone="info" icon="lock-outline" message={t("bracket.setup.locked")} />
            ) : (
                <PlayerListTools playerList={playerList} tournamentId={tournamentId} />
            )}
        </View>
    );

    return (
        <>
            <BracketList ref={listRef} data={names} renderItem={renderPlayer} ListHeaderComponent={header} />
            <BottomSheet
                visible={editedIndex !== null}
                title={t("bracket.setup.playerTitle")}
                onClose={() => setEditedIndex(null)}
            >
                <SeedForm
                    name={names[editedIndex]}
                    seed={editedIndex + 1}
                    playerCount={names.length}
                    isSeedingLocked={isSeedingLocked}
                    onSubmit={handlePlayerSubmit}
                    onRemove={handlePlayerRemove}
                />
            </BottomSheet>
        </>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.sm, paddingBottom: spacing.gap },
});
