import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import type { z } from 'zod';
import { refuseReceipt } from './store';

/** The extensions that set receipt signers apart from the root's other issue. */
export const SIGNER_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

/** The payload of a JWS that the App Store signed. Refuses any other. */
export async function readSigned<Payload extends { signedDate: number }>(
  jws: string,
  schema: z.ZodType<Payload>,
  root: X509Certificate,
): Promise<Payload> {
  try {
    const chain = readChain(jws, root);
    const { payload } = await compactVerify(jws, chain[0].publicKey, {
      algorithms: ['ES256'],
    });
    const signed = schema.parse(JSON.parse(Buffer.from(payload).toString()));
    const wasValid = ({ validFrom, validTo }: X509Certificate) =>
      Date.parse(validFrom) <= signed.signedDate &&
      signed.signedDate <= Date.parse(validTo);
    if (!chain.every(wasValid)) throw new Error('Certificate out of date');
    return signed;
  } catch {
    throw refuseReceipt('It is not a subscription signed by the App Store.');
  }
}

function readChain(jws: string, root: X509Certificate) {
  const [signer, intermediate] = decodeProtectedHeader(jws)
    .x5c!.slice(0, 2)
    .map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  const isTrusted =
    signer &&
    intermediate?.ca &&
    isIssued(intermediate, root, INTERMEDIATE_OID) &&
    isIssued(signer, intermediate, SIGNER_OID);
  if (!isTrusted) throw new Error('Untrusted chain');
  return [signer, intermediate, root] as const;
}

function isIssued(child: X509Certificate, by: X509Certificate, oid: string) {
  return (
    child.checkIssued(by) &&
    child.verify(by.publicKey) &&
    new ParsedCertificate(child.toString()).getExtension(oid) !== null
  );
}
