import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { getFirestore } from "firebase-admin/firestore";
import { Platform } from "react-native";

import { createPlayer } from "../../../dev/seed/createPlayer.js";
import { callOverHttp } from "../../../tests/support/callOverHttp.js";
import { pressAndroidBack, setNetworkConnected } from "../../../tests/support/phone/deviceEvents.js";
import { renderApp } from "../../../tests/support/phone/renderApp.jsx";
import { openLink, pressControl } from "../../../tests/support/phone/userActions.js";
import { createPost } from "../../../tests/support/posts.js";
import ReportCard from "../../components/moderation/ReportCard.jsx";

// Other tests write to the same feed, so each title contains its author's unique nickname.
async function createAuthorWithPost(fields) {
    const author = await createPlayer();
    const title = `Post by ${author.nickname}`;
    return { author, title, postId: await createPost(author, { title, city: "TW-TTT", ...fields }) };
}

function findReportCard(text) {
    return waitFor(() => {
        const card = screen
            .UNSAFE_getAllByType(ReportCard)
            .find(({ props }) => props.report.text.includes(text));
        expect(card).toBeDefined();
        return card;
    });
}

test("the feed omits hidden posts and the posts of blocked players", async () => {
    const reader = await createPlayer();
    const visible = await createAuthorWithPost({ category: "showcase" });
    const hidden = await createAuthorWithPost({ category: "showcase", hidden: true });
    const blocked = await createAuthorWithPost({ category: "showcase" });
    await getFirestore()
        .doc(`users/${reader.userId}/blockedUsers/${blocked.author.userId}`)
        .set({ createdAt: new Date() });
    await renderApp({ player: reader, path: "/community" });

    await pressControl("New products", "radio");

    await screen.findByText(visible.author.nickname);
    expect(screen.queryByText(hidden.title)).toBeNull();
    expect(screen.queryByText(blocked.title)).toBeNull();
});

test("a post that the moderator hides leaves the moderator's own feed", async () => {
    const [moderator, reporter] = await Promise.all([createPlayer({ roles: ["moderator"] }), createPlayer()]);
    const { title, postId } = await createAuthorWithPost({ category: "trade" });
    await callOverHttp(reporter, "submitReport", { targetType: "post", targetId: postId, reason: "scam" });
    const { config } = await renderApp({ player: moderator, path: "/community" });
    await pressControl("Buy & sell", "radio");
    await screen.findByText(title);
    openLink(`${config.publicPagesUrl}/moderation`);
    const reportCard = await findReportCard(title);

    fireEvent.press(within(reportCard).getByRole("button", { name: "Hide" }));

    await screen.findByText("Content taken down");
    await pressControl("Back");
    await screen.findByRole("radio", { name: "Buy & sell" });
    await waitFor(() => expect(screen.queryByText(title)).not.toBeOnTheScreen());
});

test("a listed post opens without a connection", async () => {
    const { author, title } = await createAuthorWithPost();
    await renderApp({ player: author, path: "/my-posts" });
    await screen.findByText(title);

    setNetworkConnected(false);
    await pressControl(new RegExp(title));

    expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
});

test("a new post starts in the feed's city and category", async () => {
    await renderApp({ player: await createPlayer(), path: "/community" });
    await pressControl("City: All cities");
    await pressControl("Hualien", "radio");
    await screen.findByText("Nothing posted yet");
    await pressControl("Mods", "radio");

    await pressControl("New post");

    await screen.findByLabelText("Title");
    expect(screen.getByRole("radio", { name: "Mods" })).toBeChecked();
    expect(screen.getByText("Hualien")).toBeOnTheScreen();
});

test("closing the photo viewer, by the back button on Android, keeps the post open", async () => {
    const imageUrls = ["https://media.example.com/u/a.jpg", "https://media.example.com/u/b.jpg"];
    const { author, title, postId } = await createAuthorWithPost({ imageUrls, hidden: true });
    await renderApp({ player: author, path: `/post/${postId}` });
    await pressControl("Photo 1 of 2");
    await pressControl("Next photo");
    await screen.findByText("2 / 2");

    await Platform.select({ android: pressAndroidBack, ios: () => pressControl("Close") })();

    expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
    expect(screen.queryByText("2 / 2")).toBeNull();
});
