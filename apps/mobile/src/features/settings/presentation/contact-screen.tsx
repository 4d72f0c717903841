import { useQuery } from '@tanstack/react-query';
import { strings } from '@/core/strings';
import { Page } from '@/core/ui/page';
import { ContactForm } from './contact-form';
import { useSupport } from './support-context';

/** Opens with whatever was typed last time and not sent. */
export function ContactScreen() {
  const { data: draft } = useQuery({
    queryKey: ['contact-draft'],
    queryFn: useSupport().readDraft,
    gcTime: 0,
  });
  return (
    <Page endsInButton title={strings.settings.contact.title}>
      {draft && <ContactForm draft={draft} />}
    </Page>
  );
}
