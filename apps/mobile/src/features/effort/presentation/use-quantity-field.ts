import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { notify } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import type { TextFieldProps } from '@/core/ui/text-field';
import type { Quantity } from '../domain/quantities';

/** "3" on the way to "35" is not yet a mistake. */
const ERROR_DELAY_MS = 600;

/**
 * A number field that saves as it is typed, so that leaving loses nothing.
 * Rejected text brings back the value from before the typing began: "60.01"
 * must not leave the "60.0" that it passed through.
 */
export function useQuantityField(options: {
  quantity: Quantity;
  label: string;
  value: number;
  onChange(value: number): void;
}) {
  const { quantity, label, value, onChange } = options;
  const { control, getValues, reset, trigger } = useForm({
    resolver: zodResolver(z.object({ text: quantity.typed })),
    defaultValues: { text: value.toFixed(quantity.decimals) },
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const settled = useRef(value);
  const read = () => quantity.typed.safeParse(getValues('text'));

  function show(next: number) {
    settled.current = next;
    reset({ text: next.toFixed(quantity.decimals) });
  }

  function settle(next: number) {
    show(next);
    onChange(next);
  }

  // A value that was not typed here comes from another window.
  const follow = useEffectEvent((next: number) => {
    if (next !== (read().data ?? settled.current)) show(next);
  });
  useEffect(() => follow(value), [value]);

  const reportRejected = useEffectEvent(() => {
    const body = read().error?.issues[0]?.message;
    const title = strings.effort.notChanged[quantity.name];
    if (body) notify({ tone: 'error', title, body });
  });
  useEffect(() => () => reportRejected(), []);

  const input: TextFieldProps = {
    label,
    value: field.value,
    error: fieldState.error?.message,
    inputMode: quantity.decimals ? 'decimal' : 'numeric',
    returnKeyType: 'done',
    selectTextOnFocus: true,
    onChangeText(text) {
      field.onChange(text);
      onChange(quantity.typed.safeParse(text).data ?? settled.current);
    },
    onBlur() {
      const typed = read();
      if (typed.success) settle(typed.data);
      else void trigger();
    },
  };
  return {
    input,
    step: (steps: number) => settle(quantity.stepped(value, steps)),
  };
}
