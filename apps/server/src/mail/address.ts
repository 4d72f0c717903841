import { domainToUnicode } from 'node:url';
import { Refusal } from '../refusal';

export const refuseAddress = () =>
  new Refusal(
    'address-refused',
    'Mail cannot be delivered to that address. Check its spelling.',
  );

/** The one spelling of a mailbox, so that `xn--bcher-kva` is `bücher`. */
export function spellAddress(email: string): string {
  const [name, typedDomain = ''] = email.split('@');
  const domain = domainToUnicode(typedDomain);
  if (!domain) throw refuseAddress();
  return `${name}@${domain}`;
}
