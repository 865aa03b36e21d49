import 'reflect-metadata';

import { createPrivateKey } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT, exportPKCS8 } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Buffer.from([0x05, 0x00]);

// Apple's verifier requires these marker extensions.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

async function issueCertificate({ subject, issuer, extensions }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { subject, privateKey: keys.privateKey, base64: certificate.toString('base64') };
}

/** Returns `{ privateKey, certificates }`: the leaf's key, and the chain from leaf to root. */
export async function generateCertificateChain() {
  const authority = new BasicConstraintsExtension(true);
  const root = await issueCertificate({ subject: 'CN=Test Root', extensions: [authority] });
  const intermediate = await issueCertificate({
    subject: 'CN=Test Intermediate',
    issuer: root,
    extensions: [authority, new Extension(INTERMEDIATE_OID, false, DER_NULL)],
  });
  const leaf = await issueCertificate({
    subject: 'CN=Test Transaction Signing',
    issuer: intermediate,
    extensions: [new Extension(LEAF_OID, false, DER_NULL)],
  });
  return {
    privateKey: await exportPKCS8(leaf.privateKey),
    certificates: [leaf.base64, intermediate.base64, root.base64],
  };
}

/** Signs `payload` in the App Store's JWS format. */
export function signPayload(payload, { privateKey, certificates }) {
  return new SignJWT(payload)
    .setProtectedHeader({ alg: 'ES256', x5c: certificates })
    .sign(createPrivateKey(privateKey));
}
