import { strings } from '@/core/strings';
import { Page } from '@/core/ui/page';
import { ContactForm } from './contact-form';
import { useContactMessage } from './use-contact-message';

/** Opens with whatever was typed last time and not sent. */
export function ContactScreen() {
  const { draft, readAt, isSending, send } = useContactMessage();
  return (
    <Page endsInButton title={strings.settings.contact.title}>
      {draft && (
        <ContactForm
          key={readAt}
          draft={draft}
          isSending={isSending}
          onSend={send}
        />
      )}
    </Page>
  );
}
