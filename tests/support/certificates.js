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

function encodeElement(tagName, ...parts) {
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
    return encodeElement("objectId", ...[40 * first + second, ...rest].map((value) => encodeBase128(value)));
}

function encodeName(name) {
    const attribute = encodeElement(
        "sequence",
        encodeObjectId(OIDS.commonName),
        encodeElement("utf8String", name),
    );
    return encodeElement("sequence", encodeElement("set", attribute));
}

function encodeExtension(objectId, value) {
    return encodeElement("sequence", encodeObjectId(objectId), encodeElement("octetString", value));
}

/** Issues a P-256 certificate, self-signed without `issuer`. `markerOid` adds an empty extension. */
export function issueCertificate({ name, issuer, isAuthority = false, markerOid, lastYear = 2099 }) {
    const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
    const algorithm = encodeElement("sequence", encodeObjectId(OIDS.ecdsaWithSha256));
    const constraints = encodeElement("sequence", isAuthority ? encodeElement("boolean", [0xff]) : []);
    const extensions = encodeElement(
        "sequence",
        encodeExtension(OIDS.basicConstraints, constraints),
        markerOid ? encodeExtension(markerOid, encodeElement("null")) : [],
    );
    const validity = ["20000101000000Z", `${lastYear}1231000000Z`].map((time) =>
        encodeElement("generalizedTime", time),
    );
    const body = encodeElement(
        "sequence",
        encodeElement("version", encodeElement("integer", [2])),
        encodeElement("integer", [1]),
        algorithm,
        encodeName(issuer?.name ?? name),
        encodeElement("sequence", ...validity),
        encodeName(name),
        publicKey.export({ type: "spki", format: "der" }),
        encodeElement("extensions", extensions),
    );
    const signature = sign("sha256", body, issuer?.privateKey ?? privateKey);
    const certificate = new X509Certificate(
        encodeElement("sequence", body, algorithm, encodeElement("bitString", [0], signature)),
    );
    return { name, privateKey, certificate };
}
