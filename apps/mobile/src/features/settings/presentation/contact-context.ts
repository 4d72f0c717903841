import { createServiceContext } from '@/core/wiring/service-context';
import type { ContactSender } from '../domain/contact';

export const [ContactProvider, useContactSender] =
  createServiceContext<ContactSender>('Contact');
