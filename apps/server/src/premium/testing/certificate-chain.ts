import { webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { CompactSign } from 'jose';
import { INTERMEDIATE_OID, SIGNER_OID } from '../app-store-signature';

const ES256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

async function certify(name, issuer, { isCa, oid, notAfter }) {
  const keys = await webcrypto.subtle.generateKey(ES256, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: issuer?.certificate.subject ?? `CN=${name}`,
      notBefore: new Date('2020-01-01'),
      notAfter: notAfter ?? new Date('2120-01-01'),
      signingAlgorithm: ES256,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      extensions: [
        new BasicConstraintsExtension(isCa),
        ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
      ],
    },
    webcrypto,
  );
  return { keys, certificate };
}

/** A root of our own, that issues chains shaped like the App Store's. */
export async function createRoot() {
  const root = await certify('Test root', undefined, { isCa: true });
  async function sign(transaction, faults = {}) {
    const intermediate = await certify('Test intermediate', root, {
      isCa: true,
      oid: INTERMEDIATE_OID,
      ...faults.intermediate,
    });
    const signer = await certify('Test signer', intermediate, {
      isCa: false,
      oid: SIGNER_OID,
      ...faults.signer,
    });
    const x5c = [signer, intermediate, root].map(({ certificate }) =>
      certificate.toString('base64'),
    );
    return new CompactSign(Buffer.from(JSON.stringify(transaction)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(signer.keys.privateKey);
  }
  return { pem: root.certificate.toString('pem'), sign };
}
