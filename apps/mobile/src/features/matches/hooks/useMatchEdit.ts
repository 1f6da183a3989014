import { listChangedFields } from '@centrespot/domain/common/patch';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import {
  createMatchSchema,
  type CreateMatchInput,
  type UpdateMatchInput,
} from '@centrespot/domain/matches/schemas';
import type { MatchEditPreview, MatchView } from '@centrespot/domain/matches/types';
import type { MutationStatus } from '@tanstack/react-query';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listWarnings } from '@/features/crew/list-warnings';
import { NetworkError } from '@/shared/api/errors';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { useSchemaForm } from '@/shared/components/form/useSchemaForm';
import { useCloseScreen } from '@/shared/components/layout/useCloseScreen';
import {
  isResultOfEdit,
  toMatchFormValues,
  type MatchForm,
  type MatchFormValues,
} from '../match-form';

/** An edit that waits for confirmation, with its consequences. */
export interface EditReview extends MatchEditPreview {
  body: UpdateMatchInput;
}

/** A save that got no response, and that may have taken effect. */
interface UnconfirmedSave {
  body: UpdateMatchInput;
  /** The form's values when it was submitted. */
  values: MatchFormValues;
}

interface MatchEdit {
  form: MatchForm;
  /** The version of the match that the form is based on. */
  baseMatch: MatchView;
  /** Whether someone else has changed the match since `baseMatch`. */
  isStale: boolean;
  review: EditReview | null;
  error: Error | null;
  isBusy: boolean;
  saveStatus: MutationStatus;
  /** Saves the form, or starts a review if the edit notifies anyone or raises a warning. */
  submitForm: () => Promise<void>;
  confirmReview: (review: EditReview) => void;
  closeReview: () => void;
  /** Bases the form on the current match. Edited fields keep what was entered. */
  rebaseForm: () => void;
}

/** Edits `match`, which the caller keeps current. A request holds the edited fields only. */
export function useMatchEdit(match: MatchView): MatchEdit {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [baseMatch, setBaseMatch] = useState(match);
  const [review, setReview] = useState<EditReview | null>(null);
  const form = useSchemaForm(createMatchSchema, toMatchFormValues(baseMatch));
  const [submittedValues, setSubmittedValues] = useState(() => toMatchFormValues(match));
  const [unconfirmedSave, setUnconfirmedSave] = useState<UnconfirmedSave | null>(null);
  const appliedSave =
    unconfirmedSave && isResultOfEdit(match, baseMatch, unconfirmedSave.body)
      ? unconfirmedSave
      : null;
  const params = { id: match.id };

  function handleError(error: Error): void {
    const newWarnings = listWarnings(error);
    if (review && newWarnings.length > 0) {
      setReview({ ...review, warnings: [...review.warnings, ...newWarnings] });
      return;
    }
    setReview(null);
    form.showServerErrors(error);
  }

  const update = useApiMutation(matchEndpoints.updateMatch, {
    onSuccess(_match, { body: { version, overrideRefereeIds, ...patch } }) {
      const isUnchanged = Object.keys(patch).length === 0;
      closeScreen();
      showToast({ title: t(isUnchanged ? 'matches.form.unchanged' : 'matches.form.saved') });
    },
    onError(error, { body }) {
      if (error instanceof NetworkError) setUnconfirmedSave({ body, values: submittedValues });
      handleError(error);
    },
  });
  const preview = useApiMutation(matchEndpoints.previewMatchEdit, {
    onSuccess(result, { body }) {
      const needsReview = result.notifiedReferees.length > 0 || result.warnings.length > 0;
      if (needsReview) setReview({ ...result, body });
      else update.mutate({ params, body });
    },
    onError: handleError,
  });

  function previewEdit(input: CreateMatchInput): void {
    const patch = pick(input, listChangedFields(baseMatch, input));
    setSubmittedValues(form.getValues());
    update.reset();
    preview.mutate({ params, body: { ...patch, version: baseMatch.version } });
  }

  function confirmReview({ body, warnings }: EditReview): void {
    const overrideRefereeIds = warnings.map(({ refereeId }) => refereeId);
    update.mutate({ params, body: { ...body, overrideRefereeIds } });
  }

  /** Resets the form to `match`, except for the fields that differ from `baseValues`. */
  function rebaseForm(baseValues: MatchFormValues): void {
    const values = form.getValues();
    const editedFields = listChangedFields(baseValues, values);
    form.reset(toMatchFormValues(match));
    for (const field of editedFields) form.setValue(field, values[field], { shouldDirty: true });
    setBaseMatch(match);
    preview.reset();
    update.reset();
  }

  // A refetched `match` that shows the save stands in for the lost response, once.
  const reportedSave = useRef<UnconfirmedSave | null>(null);
  useEffect(() => {
    if (appliedSave === null || appliedSave === reportedSave.current) return;
    reportedSave.current = appliedSave;
    if (isEqual(form.getValues(), appliedSave.values)) closeScreen();
    else rebaseForm(appliedSave.values);
    showToast({ title: t('matches.form.saved') });
  });

  const saveStatus = appliedSave ? 'success' : update.status;
  return {
    form,
    baseMatch,
    isStale:
      match.version !== baseMatch.version && saveStatus !== 'pending' && saveStatus !== 'success',
    review,
    error: form.getBannerError(update.error ?? preview.error),
    isBusy: preview.isPending || update.isPending,
    saveStatus,
    submitForm: form.handleSubmit(previewEdit),
    confirmReview,
    closeReview: () => setReview(null),
    rebaseForm: () => rebaseForm(toMatchFormValues(baseMatch)),
  };
}
