import { X509Certificate } from "node:crypto";

import { compactVerify, decodeProtectedHeader } from "jose";

// The DER encodings of Apple's marker extensions, 1.2.840.113635.100.6.11.1 and 1.2.840.113635.100.6.2.1.
// X509Certificate does not list extensions, so they are searched for in the signed bytes.
const RECEIPT_SIGNER_OID = Buffer.from("060a2a864886f76364060b01", "hex");
const INTERMEDIATE_OID = Buffer.from("060a2a864886f76364060201", "hex");

function isSignedBy(certificate, issuer) {
    return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt(certificate, time) {
    return Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);
}

/**
 * Returns the payload of an App Store JWS. Throws unless its `x5c` chain leads from a receipt-signing
 * certificate to the root with the SHA-256 `rootFingerprint`, and was valid when the payload was signed.
 */
export async function verifySignedTransaction(signedTransaction, rootFingerprint) {
    const { x5c = [] } = decodeProtectedHeader(signedTransaction);
    if (x5c.length !== 3) {
        throw new Error(`Expected 3 certificates in x5c, received ${x5c.length}.`);
    }
    const chain = x5c.map((encoded) => new X509Certificate(Buffer.from(encoded, "base64")));
    const [leaf, intermediate, root] = chain;
    if (root.fingerprint256 !== rootFingerprint) {
        throw new Error(`Root certificate ${root.fingerprint256} is not the pinned root.`);
    }
    if (!isSignedBy(intermediate, root) || !isSignedBy(leaf, intermediate)) {
        throw new Error("A certificate in x5c is not signed by the next one.");
    }
    if (!leaf.raw.includes(RECEIPT_SIGNER_OID) || !intermediate.raw.includes(INTERMEDIATE_OID)) {
        throw new Error("A certificate in x5c lacks its App Store extension.");
    }
    const { payload } = await compactVerify(signedTransaction, leaf.publicKey, { algorithms: ["ES256"] });
    const transaction = JSON.parse(Buffer.from(payload).toString());
    if (!chain.every((certificate) => isValidAt(certificate, transaction.signedDate))) {
        throw new Error(`A certificate in x5c was not valid at signedDate ${transaction.signedDate}.`);
    }
    return transaction;
}
