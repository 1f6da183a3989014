import type { CatalogKind } from '@centrespot/domain/catalog/types';
import type { Endpoint } from '@centrespot/domain/common/endpoint';
import { listChangedFields } from '@centrespot/domain/common/patch';
import type { MutationStatus } from '@tanstack/react-query';
import { pick } from 'es-toolkit/object';
import { invariant } from 'es-toolkit/util';
import { useState } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useApiMutation } from '../../api/useApiMutation';
import { useSchemaForm } from './useSchemaForm';

type CollectionPath = `/${CatalogKind | 'users'}`;

interface RecordFormOptions<Values, Saved> {
  create: Endpoint<CollectionPath, undefined, object, Saved>;
  update: Endpoint<`${CollectionPath}/:id`, undefined, object, Saved>;
  /** The record to edit. Without it, the form creates one. */
  recordId: string | undefined;
  defaultValues: Values;
  onSaved: (record: Saved) => void;
}

export interface RecordForm<Values extends FieldValues> {
  control: Control<Values, unknown, object>;
  isDirty: boolean;
  saveStatus: MutationStatus;
  /** A failure that no field displays. */
  error: Error | null;
  submit: () => Promise<void>;
}

/**
 * A form that creates or edits a record. An edit validates and sends only the modified fields,
 * so it keeps a colleague's concurrent edit and demands no field that an import left blank.
 */
export function useRecordForm<Values extends FieldValues, Saved>(
  options: RecordFormOptions<Values, Saved>,
): RecordForm<Values> {
  const { create, update, recordId, onSaved } = options;
  invariant(create.body && update.body, `${create.path} and ${update.path} need a body schema`);
  const [initialValues] = useState(options.defaultValues);
  const patchSchema = update.body.transform((_cast: unknown, values: Values) =>
    pick(values, listChangedFields(initialValues, values)),
  );
  const form = useSchemaForm(recordId === undefined ? create.body : patchSchema, initialValues);

  const callbacks = {
    onSuccess: (record: Saved) => onSaved(record),
    onError: form.showServerErrors,
  };
  const creation = useApiMutation(create, callbacks);
  const edit = useApiMutation(update, callbacks);
  const { status, error } = recordId === undefined ? creation : edit;

  return {
    control: form.control,
    isDirty: form.isDirty,
    saveStatus: status,
    error: form.getBannerError(error),
    submit: form.handleSubmit((body) => {
      // The keyboard's return key can submit again while the button is busy.
      if (status === 'pending') return;
      if (recordId === undefined) creation.mutate({ body });
      else edit.mutate({ params: { id: recordId }, body });
    }),
  };
}
