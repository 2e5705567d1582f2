import { generateKeyPairSync, sign, X509Certificate } from "node:crypto";

// node:crypto reads certificates but cannot issue them, so this module writes their DER encoding.
const TAGS = {
    boolean: 0x01,
    integer: 0x02,
    bitString: 0x03,
    octetString: 0x04,
    null: 0x05,
    objectId: 0x06,
    utf8String: 0x0c,
    generalizedTime: 0x18,
    sequence: 0x30,
    set: 0x31,
    version: 0xa0,
    extensions: 0xa3,
};
const OIDS = { commonName: "2.5.4.3", basicConstraints: "2.5.29.19", ecdsaWithSha256: "1.2.840.10045.4.3.2" };

function encode(tagName, ...parts) {
    const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
    const { length } = content;
    const longForm = length < 0x100 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
    return Buffer.concat([Buffer.from([TAGS[tagName], ...(length < 0x80 ? [length] : longForm)]), content]);
}

function encodeBase128(value, isLastByte = true) {
    const byte = (value & 0x7f) | (isLastByte ? 0 : 0x80);
    return value < 0x80 ? [byte] : [...encodeBase128(value >> 7, false), byte];
}

function encodeObjectId(objectId) {
    const [first, second, ...rest] = objectId.split(".").map(Number);
    return encode("objectId", ...[40 * first + second, ...rest].map((value) => encodeBase128(value)));
}

function encodeName(name) {
    const attribute = encode("sequence", encodeObjectId(OIDS.commonName), encode("utf8String", name));
    return encode("sequence", encode("set", attribute));
}

function encodeExtension(objectId, value) {
    return encode("sequence", encodeObjectId(objectId), encode("octetString", value));
}

/** Issues a P-256 certificate, self-signed without `issuer`. `markerOid` adds an empty extension. */
export function issueCertificate({ name, issuer, isAuthority = false, markerOid, lastYear = 2099 }) {
    const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
    const algorithm = encode("sequence", encodeObjectId(OIDS.ecdsaWithSha256));
    const constraints = encode("sequence", isAuthority ? encode("boolean", [0xff]) : []);
    const extensions = encode(
        "sequence",
        encodeExtension(OIDS.basicConstraints, constraints),
        markerOid ? encodeExtension(markerOid, encode("null")) : [],
    );
    const validity = ["20000101000000Z", `${lastYear}1231000000Z`].map((time) =>
        encode("generalizedTime", time),
    );
    const body = encode(
        "sequence",
        encode("version", encode("integer", [2])),
        encode("integer", [1]),
        algorithm,
        encodeName(issuer?.name ?? name),
        encode("sequence", ...validity),
        encodeName(name),
        publicKey.export({ type: "spki", format: "der" }),
        encode("extensions", extensions),
    );
    const signature = sign("sha256", body, issuer?.privateKey ?? privateKey);
    const certificate = new X509Certificate(
        encode("sequence", body, algorithm, encode("bitString", [0], signature)),
    );
    return { name, privateKey, certificate };
}
