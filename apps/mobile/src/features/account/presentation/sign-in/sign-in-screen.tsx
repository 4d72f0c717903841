import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { goBack } from '@/core/ui/go-back';
import { Label } from '@/core/ui/label';
import { Page } from '@/core/ui/page';
import { useAccount } from '../account-hooks';
import { useSession } from '../session-context';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

/** Asks for an address, then for its code, and goes back once signed in. */
export function SignInScreen() {
  const { store, closePrompt } = useSession();
  const prompt = useStore(store, (state) => state.prompt);
  const signedIn = Boolean(useAccount());
  const [email, setEmail] = useState(prompt?.email ?? '');
  const [sent, setSent] = useState(false);
  useEffect(() => closePrompt, [closePrompt]);
  useEffect(() => {
    if (signedIn) goBack();
  }, [signedIn]);

  return (
    <Page endsInButton title={strings.account.title}>
      <Label type="headline">{prompt?.reason ?? strings.account.purpose}</Label>
      {sent ? (
        <CodeForm email={email} onChangeEmail={() => setSent(false)} />
      ) : (
        <EmailForm
          email={email}
          onSent={(address) => {
            setEmail(address);
            setSent(true);
          }}
        />
      )}
    </Page>
  );
}
