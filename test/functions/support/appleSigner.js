import jwt from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';
import { generateKeyPairSync } from 'node:crypto';

// Apple's verifier requires these marker extensions. Their value is an ASN.1 NULL.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

export function generateKeyPair() {
    return generateKeyPairSync('ec', {
        namedCurve: 'P-256',
        publicKeyEncoding: { type: 'spki', format: 'pem' },
        privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    });
}

/** Generates a chain of three certificates shaped like Apple's, and signs payloads as the App Store does. */
export function createAppleSigner() {
    const [root, intermediate, leaf] = ['Root', 'Intermediate', 'Leaf'].map((name) => ({ name, ...generateKeyPair() }));
    const rootCertificate = issueCertificate(root, root, [AUTHORITY_EXTENSION]);
    const x5c = [
        issueCertificate(leaf, intermediate, [LEAF_EXTENSION]),
        issueCertificate(intermediate, root, [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION]),
        rootCertificate,
    ];
    return {
        rootCertificate,
        signPayload: (payload) => jwt.sign(payload, leaf.privateKey, { algorithm: 'ES256', header: { x5c } }),
    };
}

function issueCertificate(subject, issuer, extensions) {
    const certificate = new KJUR.asn1.x509.Certificate({
        serial: { int: 1 },
        subject: { str: `/CN=Test ${subject.name}` },
        issuer: { str: `/CN=Test ${issuer.name}` },
        notbefore: '200101000000Z',
        notafter: '491231000000Z',
        sbjpubkey: subject.publicKey,
        ext: extensions,
        sigalg: 'SHA256withECDSA',
        cakey: issuer.privateKey,
    });
    return Buffer.from(certificate.getEncodedHex(), 'hex').toString('base64');
}
