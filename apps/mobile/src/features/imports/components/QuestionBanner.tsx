import { DATE_ORDERS, TIME_CHOICES, type ImportQuestion } from '@centrespot/domain/imports/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/shared/components/feedback/Banner';
import { Chip } from '@/shared/components/ui/Chip';
import { useServerNow } from '@/shared/sync/useServerNow';
import type { ImportDraft } from '../hooks/useImportDraft';

const ANSWERS = {
  dateOrder: DATE_ORDERS,
  timeChoice: TIME_CHOICES,
  createHomeStadiums: [true, false],
} as const;

interface QuestionBannerProps {
  question: ImportQuestion;
  draft: ImportDraft;
}

export function QuestionBanner({ question, draft }: QuestionBannerProps): ReactNode {
  const { t } = useTranslation();
  const { option, line, example } = question;
  const title = t(`importing.questions.${option}.title`);
  const year = new Date(useServerNow()).getFullYear();
  const answers = option === 'startYear' ? [year - 1, year, year + 1] : ANSWERS[option];
  const currentAnswer = draft.options[option] ?? question.isEnabled;
  const isAnswered = currentAnswer !== undefined;
  return (
    <Banner
      tone={isAnswered ? 'green' : 'yellow'}
      icon={isAnswered ? 'checkmark-circle-outline' : 'help-circle-outline'}
      title={title}
      message={t(`importing.questions.${option}.message`, { line, example })}
    >
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-x-2">
        {answers.map((answer) => (
          <Chip
            key={String(answer)}
            role="radio"
            label={typeof answer === 'number' ? String(answer) : t(`importing.answers.${answer}`)}
            isSelected={currentAnswer === answer}
            onPress={() => draft.updateOptions({ [option]: answer })}
          />
        ))}
      </View>
    </Banner>
  );
}
