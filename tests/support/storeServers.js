import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";

import express from "express";
import { CompactSign, jwtVerify } from "jose";

import { LOOPBACK_HOST } from "../../dev/environment.js";
import { issueCertificate } from "./certificates.js";

const APP_ID = "app.spinward.test";
const ACCESS_TOKEN = "play-access-token";

async function listenOnLoopback(app) {
    const server = app.listen(0, LOOPBACK_HOST);
    await once(server, "listening");
    return {
        url: `http://${LOOPBACK_HOST}:${server.address().port}`,
        close() {
            server.close();
            server.closeAllConnections();
        },
    };
}

function exportPrivateKey({ privateKey }) {
    return privateKey.export({ type: "pkcs8", format: "pem" });
}

/** Issues `[leaf, intermediate, root]` as Apple does. `overrides` changes the leaf or the intermediate. */
export function issueAppleChain(root, overrides = {}) {
    const intermediate = issueCertificate({
        name: "Intermediate",
        issuer: root,
        isAuthority: true,
        markerOid: "1.2.840.113635.100.6.2.1",
        ...overrides.intermediate,
    });
    const leaf = issueCertificate({
        name: "Receipt signing",
        issuer: intermediate,
        markerOid: "1.2.840.113635.100.6.11.1",
        ...overrides.leaf,
    });
    return [leaf, intermediate, root];
}

/** Serves Get Transaction Info for both environments. `forcedStatuses[environment]` replaces the answer. */
export async function startFakeAppStore() {
    const keyPair = generateKeyPairSync("ec", { namedCurve: "P-256" });
    const settings = {
        issuerId: "issuer",
        keyId: "KEY1",
        bundleId: APP_ID,
        privateKey: exportPrivateKey(keyPair),
    };
    const root = issueCertificate({ name: "Root", isAuthority: true });
    const signedTransactions = new Map();
    const forcedStatuses = {};

    async function isAuthorized(request) {
        const { payload, protectedHeader } = await jwtVerify(
            request.get("Authorization").replace("Bearer ", ""),
            keyPair.publicKey,
            { issuer: settings.issuerId, audience: "appstoreconnect-v1", typ: "JWT", algorithms: ["ES256"] },
        );
        return (
            protectedHeader.kid === settings.keyId &&
            payload.bid === APP_ID &&
            payload.exp - payload.iat <= 3600
        );
    }

    const app = express().get("/:environment/inApps/v1/transactions/:id", async (request, response) => {
        const { environment, id } = request.params;
        const signedTransactionInfo = signedTransactions.get(`${environment}/${Number(id)}`);
        if (forcedStatuses[environment]) {
            response.sendStatus(forcedStatuses[environment]);
        } else if (!(await isAuthorized(request).catch(() => false))) {
            response.sendStatus(401);
        } else if (!/^\d+$/.test(id)) {
            response.status(400).json({ errorCode: 4000006 });
        } else if (!signedTransactionInfo) {
            response.status(404).json({ errorCode: 4040010 });
        } else {
            response.json({ signedTransactionInfo });
        }
    });
    const { url, close } = await listenOnLoopback(app);

    /** Records a purchase of 10 diamonds and returns its receipt. Further fields go into the signed payload. */
    async function addPurchase({
        chain = issueAppleChain(root),
        signingKey = chain[0].privateKey,
        ...fields
    } = {}) {
        const transaction = {
            transactionId: String(2000000000000001 + signedTransactions.size),
            bundleId: APP_ID,
            productId: "diamonds_10",
            type: "Consumable",
            quantity: 1,
            environment: "Production",
            signedDate: Date.now(),
            ...fields,
        };
        const x5c = chain.map(({ certificate }) => certificate.raw.toString("base64"));
        const signedTransaction = await new CompactSign(Buffer.from(JSON.stringify(transaction)))
            .setProtectedHeader({ alg: "ES256", x5c })
            .sign(signingKey);
        signedTransactions.set(`${transaction.environment}/${transaction.transactionId}`, signedTransaction);
        return { store: "appStore", productId: "diamonds_10", storeTransactionId: transaction.transactionId };
    }

    const endpoints = {
        productionUrl: `${url}/Production`,
        sandboxUrl: `${url}/Sandbox`,
        rootFingerprint: root.certificate.fingerprint256,
    };
    return { settings, endpoints, root, forcedStatuses, addPurchase, close };
}

/** Serves the token exchange and product purchases. `forcedStatuses.get` and `.consume` replace the answers. */
export async function startFakeGooglePlay() {
    const keyPair = generateKeyPairSync("rsa", { modulusLength: 2048 });
    const settings = {
        packageName: APP_ID,
        clientEmail: "billing@spinward.example",
        privateKey: exportPrivateKey(keyPair),
    };
    const purchases = new Map();
    const forcedStatuses = {};
    const app = express();
    const { url, close } = await listenOnLoopback(app);
    const endpoints = { apiUrl: url, tokenUrl: `${url}/token` };

    async function isValidGrant({ grant_type: grantType, assertion }) {
        const { payload } = await jwtVerify(assertion, keyPair.publicKey, {
            issuer: settings.clientEmail,
            audience: endpoints.tokenUrl,
            algorithms: ["RS256"],
        });
        return (
            grantType === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
            payload.scope === "https://www.googleapis.com/auth/androidpublisher"
        );
    }

    app.post("/token", express.urlencoded(), async (request, response) => {
        const isValid = await isValidGrant(request.body).catch(() => false);
        response
            .status(isValid ? 200 : 400)
            .json(isValid ? { access_token: ACCESS_TOKEN } : { error: "invalid_grant" });
    });
    app.all(
        `/androidpublisher/v3/applications/${APP_ID}/purchases/products/:productId/tokens/:token`,
        (request, response) => {
            const [token, operation = "get"] = request.params.token.split(":");
            const purchase = purchases.get(token);
            if (forcedStatuses[operation]) {
                response.sendStatus(forcedStatuses[operation]);
            } else if (request.get("Authorization") !== `Bearer ${ACCESS_TOKEN}`) {
                response.sendStatus(401);
            } else if (!purchase || request.params.productId !== "diamonds_30") {
                response.sendStatus(400);
            } else if (operation === "get") {
                response.json(purchase);
            } else if (
                request.method === "POST" &&
                operation === "consume" &&
                purchase.consumptionState === 0
            ) {
                Object.assign(purchase, { consumptionState: 1, acknowledgementState: 1 });
                response.sendStatus(204);
            } else {
                response.sendStatus(400);
            }
        },
    );

    /** Records a purchase of 30 diamonds. The returned `purchase` is the store's own, changeable record. */
    function addPurchase(fields) {
        const storeTransactionId = `token${purchases.size}.AO-J1O_${"x".repeat(150)}`;
        const purchase = { purchaseState: 0, consumptionState: 0, acknowledgementState: 0, ...fields };
        purchases.set(storeTransactionId, purchase);
        return { receipt: { store: "googlePlay", productId: "diamonds_30", storeTransactionId }, purchase };
    }

    return { settings, endpoints, forcedStatuses, addPurchase, close };
}
