import { validateInput } from '@centrespot/domain/common/validation';
import { translateFieldErrors } from '@centrespot/domain/messages/translator';
import { mapValues } from 'es-toolkit/object';
import { use } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schema } from 'yup';
import { ApiError } from '../../api/errors';
import { SnapshotContext } from '../../sync/useSnapshot';

/** The props with which a field component binds to a form. */
export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export interface SchemaForm<Values extends FieldValues, Output> extends Pick<
  UseFormReturn<Values, unknown, Output>,
  'control' | 'handleSubmit' | 'getValues' | 'setValue' | 'setError' | 'reset'
> {
  isDirty: boolean;
  /** Pass as a mutation's `onError`, to show the server's messages beside their fields. */
  showServerErrors: (error: Error) => void;
  /** Returns `error` for an `ErrorBanner`, or null if `showServerErrors` put it beside a field. */
  getBannerError: (error: Error | null) => Error | null;
}

function getFieldMessages(error: Error | null): Record<string, string> {
  return error instanceof ApiError ? (error.body.fields ?? {}) : {};
}

/**
 * A form that the endpoint's own schema validates. `handleSubmit` receives the cast values.
 * Read a value during render with `useWatch`: React Compiler makes `watch()` stale.
 */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: Schema<Output>,
  defaultValues: Values,
): SchemaForm<Values, Output> {
  const { t } = useTranslation();
  const country = use(SnapshotContext)?.association.country;
  const { control, handleSubmit, getValues, setValue, setError, reset, formState } = useForm<
    Values,
    unknown,
    Output
  >({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver(values) {
      const result = validateInput(schema, values, { country });
      if (result.isValid) return { values: result.value, errors: {} };
      const errors = mapValues(translateFieldErrors(result.fields, t), (message) => ({
        type: 'schema',
        message,
      }));
      return { values: {}, errors: errors as FieldErrors<Values> };
    },
  });

  function showServerErrors(error: Error): void {
    for (const [name, message] of Object.entries(getFieldMessages(error))) {
      setError(name as FieldPath<Values>, { type: 'server', message }, { shouldFocus: true });
    }
  }

  function getBannerError(error: Error | null): Error | null {
    const isFieldError = Object.keys(getFieldMessages(error)).some((name) => name in defaultValues);
    return isFieldError ? null : error;
  }

  return {
    control,
    handleSubmit,
    getValues,
    setValue,
    setError,
    reset,
    isDirty: formState.isDirty,
    showServerErrors,
    getBannerError,
  };
}
