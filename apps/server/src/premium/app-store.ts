import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { refuseReceipt, type ReadReceipt } from './store';

export interface AppStoreOptions {
  readonly root: X509Certificate;
  readonly bundleId: string;
  readonly productId: string;
  readonly environments: readonly string[];
}

/** The extensions that set receipt signers apart from the root's other issue. */
export const SIGNER_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});

/** Reads StoreKit's signed transactions. Nothing is sent to Apple. */
export function appStore(options: AppStoreOptions): ReadReceipt {
  return async (receipt) => {
    const sale = await verify(receipt, options.root).catch(() => {
      throw refuseReceipt('It is not a subscription signed by the App Store.');
    });
    if (
      sale.bundleId !== options.bundleId ||
      sale.productId !== options.productId
    ) {
      throw refuseReceipt('It is for another app or product.');
    }
    if (!options.environments.includes(sale.environment)) {
      throw refuseReceipt('It is from another App Store environment.');
    }
    // A past period says nothing of the current one, so it is not recorded.
    if (sale.expiresDate <= Date.now()) throw refuseReceipt('It has expired.');
    return {
      id: `${sale.environment} ${sale.originalTransactionId}`,
      paidUntil: new Date(
        sale.revocationDate === undefined ? sale.expiresDate : 0,
      ),
      statedAt: new Date(sale.signedDate),
    };
  };
}

async function verify(receipt: string, root: X509Certificate) {
  const [signer, intermediate] = decodeProtectedHeader(receipt)
    .x5c!.slice(0, 2)
    .map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  const isTrusted =
    signer &&
    intermediate?.ca &&
    isIssued(intermediate, root, INTERMEDIATE_OID) &&
    isIssued(signer, intermediate, SIGNER_OID);
  if (!isTrusted) throw new Error('Untrusted chain');

  const { payload } = await compactVerify(receipt, signer.publicKey, {
    algorithms: ['ES256'],
  });
  const sale = transactionSchema.parse(
    JSON.parse(Buffer.from(payload).toString()),
  );
  const wasValid = ({ validFrom, validTo }: X509Certificate) =>
    Date.parse(validFrom) <= sale.signedDate &&
    sale.signedDate <= Date.parse(validTo);
  if (![signer, intermediate, root].every(wasValid)) {
    throw new Error('Certificate out of date');
  }
  return sale;
}

function isIssued(child: X509Certificate, by: X509Certificate, oid: string) {
  return (
    child.checkIssued(by) &&
    child.verify(by.publicKey) &&
    new ParsedCertificate(child.toString()).getExtension(oid) !== null
  );
}
