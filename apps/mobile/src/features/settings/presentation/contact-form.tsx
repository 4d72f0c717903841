import { zodResolver } from '@hookform/resolvers/zod';
import {
  CONTACT_CATEGORIES,
  countCodePoints,
  LIMITS,
} from '@route-distance/contract';
import { useEffect } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { colors, space } from '@/core/theme';
import { Button } from '@/core/ui/button';
import { FieldGroup } from '@/core/ui/field-group';
import { FormField } from '@/core/ui/form-field';
import { SendIcon } from '@/core/ui/icons';
import { Label } from '@/core/ui/label';
import { Segmented } from '@/core/ui/segmented';
import { usePanelLayout } from '@/core/ui/use-panel-layout';
import { useAccount } from '@/features/account';
import { contactFormSchema, type ContactDraft } from '../domain/contact';
import { useContactSender } from './contact-context';

const words = strings.settings.contact;
const CATEGORIES = CONTACT_CATEGORIES.map((value) => ({
  value,
  label: words.categories[value],
  // In the usual size and padding, the four do not fit across a small phone.
  content: (
    <Label type="footnote" style={{ marginHorizontal: -space.hair }}>
      {words.categories[value]}
    </Label>
  ),
}));

interface ContactFormProps {
  draft: ContactDraft;
  isSending: boolean;
  onSend(message: ContactDraft): void;
}

export function ContactForm({ draft, isSending, onSend }: ContactFormProps) {
  const sender = useContactSender();
  const email = useAccount()?.email;
  const { compact } = usePanelLayout();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: draft,
  });
  const category = useController({ control, name: 'category' }).field;
  const used = countCodePoints(useWatch({ control, name: 'body' }).trim());
  const { max } = LIMITS.contactBody;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => sender.keepDraft(values),
      }),
    [subscribe, sender],
  );

  return (
    <>
      <FieldGroup label={words.category}>
        <Segmented
          label={words.category}
          options={CATEGORIES}
          value={category.value}
          onChange={category.onChange}
        />
      </FieldGroup>
      <View style={styles.message}>
        <FormField
          control={control}
          name="body"
          label={words.message}
          multiline
          readOnly={isSending}
          style={{ height: compact ? 96 : 160 }}
        />
        <View style={styles.notes}>
          <Label
            type="footnote"
            color={colors.secondaryText}
            style={styles.reply}
          >
            {email ? words.replyTo(email) : words.noReplyAddress}
          </Label>
          <Label
            type="footnote"
            figures
            color={used > max ? colors.errorText : colors.secondaryText}
          >
            {words.count(used, max)}
          </Label>
        </View>
      </View>
      <Button
        icon={SendIcon}
        label={words.send}
        busy={isSending}
        onPress={handleSubmit(onSend)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: { gap: space.tiny },
  notes: { flexDirection: 'row', gap: space.medium },
  reply: { flex: 1, minWidth: 0 },
});
