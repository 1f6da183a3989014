import type { UnavailablePeriod } from '@centrespot/domain/availability/types';
import { translateFieldErrors } from '@centrespot/domain/messages/translator';
import { mapValues } from 'es-toolkit/object';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '@/shared/sync/useServerNow';
import { validateBlockForm, type BlockBody, type BlockFormValues } from '../block-form';

export interface BlockForm extends Pick<
  UseFormReturn<BlockFormValues, unknown, BlockBody>,
  'control' | 'handleSubmit'
> {
  values: BlockFormValues;
  /** Null while the form is invalid. */
  period: UnavailablePeriod | null;
  isDirty: boolean;
}

export function useBlockForm(defaultValues: BlockFormValues, timeZone: string): BlockForm {
  const { t } = useTranslation();
  const now = useServerNow();
  const { control, handleSubmit, formState } = useForm<BlockFormValues, unknown, BlockBody>({
    defaultValues,
    resolver(formValues) {
      const result = validateBlockForm(formValues, timeZone, now);
      if (result.isValid) return { values: result.value, errors: {} };
      const messages = translateFieldErrors(result.fields, t);
      return {
        values: {},
        errors: mapValues(messages, (message) => ({ type: 'schema', message })),
      };
    },
  });
  const values = { ...defaultValues, ...useWatch({ control }) };
  const preview = validateBlockForm(values, timeZone, now);
  const period = preview.isValid ? preview.value : null;
  return { control, handleSubmit, values, period, isDirty: formState.isDirty };
}
