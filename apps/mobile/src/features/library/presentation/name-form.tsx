import { zodResolver } from '@hookform/resolvers/zod';
import { namedRouteSchema } from '@route-distance/contract';
import { useForm } from 'react-hook-form';
import { formatDateTime } from '@/core/format/date-time';
import { strings } from '@/core/strings';
import { FormField } from '@/core/ui/form-field';
import { followLink } from '../domain/draft-link';
import { useSavedRoutes } from './library-context';

const resolver = zodResolver(namedRouteSchema.pick({ name: true }));

export function useNameForm(name: string) {
  return useForm({ resolver, defaultValues: { name } });
}

/** Starts from the name that a draft is saved under, else the date and time. */
export function useDraftNameForm(savedRouteId: string | undefined) {
  const linked = followLink(useSavedRoutes(), savedRouteId);
  return useNameForm(linked?.route.name ?? formatDateTime(new Date()));
}

interface NameFieldProps {
  form: ReturnType<typeof useNameForm>;
  autoFocus?: boolean;
  onSubmit?(): void;
}

export function NameField({ form, autoFocus, onSubmit }: NameFieldProps) {
  return (
    <FormField
      control={form.control}
      name="name"
      label={strings.library.name}
      autoFocus={autoFocus}
      selectTextOnFocus
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}
