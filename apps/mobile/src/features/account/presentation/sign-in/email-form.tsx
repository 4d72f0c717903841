import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@route-distance/contract';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { strings } from '@/core/strings';
import { colors } from '@/core/theme';
import { Button } from '@/core/ui/button';
import { FormField } from '@/core/ui/form-field';
import { Label } from '@/core/ui/label';
import { useSession } from '../session-context';
import { showFailure } from './show-failure';

interface EmailFormProps {
  email: string;
  onSent(email: string): void;
}

export function EmailForm({ email, onSent }: EmailFormProps) {
  const { sendCode } = useSession();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const sending = useMutation({
    mutationFn: (address: string) => sendCode(address),
    onSuccess: (_, address) => onSent(address),
    onError: showFailure('address-refused', (error) =>
      setError('email', error),
    ),
  });
  const submit = handleSubmit((form) => {
    if (!sending.isPending) sending.mutate(form.email);
  });

  return (
    <>
      <Label type="subhead" color={colors.secondaryText}>
        {strings.account.emailHint}
      </Label>
      <FormField
        control={control}
        name="email"
        label={strings.account.email}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={strings.account.sendCode}
        busy={sending.isPending}
        onPress={() => submit()}
      />
    </>
  );
}
