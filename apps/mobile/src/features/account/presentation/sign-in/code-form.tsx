import { zodResolver } from '@hookform/resolvers/zod';
import { sessionRequestSchema } from '@route-distance/contract';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { failureOf } from '@/core/errors/failure';
import { notify, notifyFailure } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { colors } from '@/core/theme';
import { Button } from '@/core/ui/button';
import { FormField } from '@/core/ui/form-field';
import { Label } from '@/core/ui/label';
import { useCore } from '@/core/wiring/core-services';
import { useSession } from '../session-context';
import { showFailure } from './show-failure';

interface CodeFormProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps) {
  const text = strings.account;
  const { signIn, sendCode } = useSession();
  const printed = useStore(
    useCore().serverConfig,
    ({ config }) => config?.localMode,
  );
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(sessionRequestSchema),
    defaultValues: { email, code: '' },
  });
  const checking = useMutation({
    mutationFn: (code: string) => signIn(email, code),
    onError: showFailure('wrong-code', (error) => setError('code', error)),
  });
  const resending = useMutation({
    mutationFn: () => sendCode(email),
    onSuccess() {
      reset();
      notify({ tone: 'success', title: text.resent });
    },
    onError: (error) => notifyFailure(failureOf(error)),
  });
  const submit = handleSubmit(({ code }) => {
    if (!checking.isPending) checking.mutate(code);
  });

  return (
    <>
      <Label type="subhead" color={colors.secondaryText}>
        {printed ? text.codePrinted(email) : text.codeSent(email)}
      </Label>
      <FormField
        control={control}
        name="code"
        label={text.code}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={text.submit}
        busy={checking.isPending}
        onPress={() => submit()}
      />
      <Button
        tone="plain"
        label={text.resend}
        busy={resending.isPending}
        onPress={() => resending.mutate()}
      />
      <Button tone="plain" label={text.changeEmail} onPress={onChangeEmail} />
    </>
  );
}
