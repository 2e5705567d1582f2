import { parseSnapshot } from "@spinward/domain";
import { onAuthStateChanged, signOut } from "firebase/auth";
import { doc, onSnapshot } from "firebase/firestore";

const SESSION_KEY = "spinward-session";

const SIGNED_OUT_SESSION = {
    status: "signedOut",
    userId: null,
    profile: null,
    account: null,
    isServerReachable: true,
};

/** Reports `{ profile, account, isServerReachable }`. A document is undefined until the server has answered. */
function watchOwnDocuments(firestore, userId, onChange) {
    const paths = { profile: `users/${userId}`, account: `users/${userId}/private/account` };
    let documents = {};
    const unsubscribers = Object.entries(paths).map(([name, path]) =>
        onSnapshot(
            doc(firestore, path),
            { includeMetadataChanges: true },
            (snapshot) => {
                const isServerReachable = !snapshot.metadata.fromCache;
                if (isServerReachable) {
                    documents = { ...documents, [name]: parseSnapshot(snapshot) };
                }
                onChange({ ...documents, isServerReachable });
            },
            // These documents are unreadable only without a valid token, which Auth reports as a sign-out.
            () => onChange({ ...documents, isServerReachable: false }),
        ),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/**
 * Reports the session on every change, and returns a function that stops. The first report comes from
 * the keychain, because Auth waits for the network before it confirms a stored user.
 */
export function watchSession({ firebase, keychain }, onChange) {
    let session = SIGNED_OUT_SESSION;
    let isStopped = false;
    let stopWatchingAuth = () => {};
    let stopWatchingDocuments = () => {};

    function publishSession(nextSession) {
        session = nextSession;
        onChange(session);
    }

    function handleDocuments({ profile, account, isServerReachable }) {
        if (profile?.deletedAt) {
            signOut(firebase.auth);
        } else if (profile && account) {
            publishSession({ ...session, status: "ready", profile, account, isServerReachable });
            keychain.setItem(SESSION_KEY, JSON.stringify({ userId: session.userId, profile, account }));
        } else {
            publishSession({
                ...session,
                status: profile === null ? "needsProfile" : session.status,
                isServerReachable,
            });
        }
    }

    function handleUser(user) {
        stopWatchingDocuments();
        if (user?.uid !== session.userId) {
            keychain.removeItem(SESSION_KEY);
            publishSession(
                user ? { ...SIGNED_OUT_SESSION, status: "connecting", userId: user.uid } : SIGNED_OUT_SESSION,
            );
        }
        if (user) {
            stopWatchingDocuments = watchOwnDocuments(firebase.firestore, user.uid, handleDocuments);
        }
    }

    function startWatching(storedSession) {
        if (isStopped) {
            return;
        }
        if (storedSession) {
            publishSession({ ...storedSession, status: "ready", isServerReachable: true });
        }
        stopWatchingAuth = onAuthStateChanged(firebase.auth, handleUser);
    }

    // Android cannot decrypt its keychain after some system changes, and the user must still be able to sign in.
    keychain
        .getItem(SESSION_KEY)
        .then(JSON.parse)
        .then(startWatching, () => startWatching(null));

    return () => {
        isStopped = true;
        stopWatchingAuth();
        stopWatchingDocuments();
    };
}
