import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GiftDateRow } from '@/components/modules/gift-form/gift-date-row';
import { Card } from '@/components/ui/card';
import { ChipGroup, ChoiceChips } from '@/components/ui/chip';
import { RowGroup } from '@/components/ui/row-group';
import { SectionTitle } from '@/components/ui/section-title';
import { VStack } from '@/components/ui/stack';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useGiftCategoryOptions, useGiftFormatter } from '@/hooks/use-gift-formatter';
import type { GiftImportItem } from '@/types/generated';
import { TEN_THOUSAND } from '@/utils/gifts/amount';
import {
  ALL_SHEETS,
  type AnswersBySheet,
  findQuestions,
  getSheetAnswers,
  type ImportAnswers,
  type ImportQuestions,
  listSheetQuestions,
} from '@/utils/gifts/import-plan';
import { GIFT_DIRECTIONS } from '@/utils/gifts/statistics';

const UNITS_KRW = [TEN_THOUSAND, 1];

interface MissingFieldQuestionsProps {
  items: GiftImportItem[];
  answers: AnswersBySheet;
  onChange: (answers: AnswersBySheet) => void;
}

/** Asks once for what the file lacks or, on request, once per sheet. */
export function MissingFieldQuestions({ items, answers, onChange }: MissingFieldQuestionsProps) {
  const { t } = useTranslation('gifts');
  const [isPerSheet, setIsPerSheet] = useState(false);
  const fileQuestions = useMemo(() => findQuestions(items), [items]);
  const sheetQuestions = useMemo(() => listSheetQuestions(items), [items]);
  if (!fileQuestions) return null;

  function changeMode(nextIsPerSheet: boolean) {
    setIsPerSheet(nextIsPerSheet);
    onChange(new Map([[ALL_SHEETS, getSheetAnswers(answers, ALL_SHEETS)]]));
  }

  return (
    <>
      {sheetQuestions.length > 1 && (
        <RowGroup>
          <SwitchRow
            icon="albums-outline"
            label={t('import.perSheet')}
            value={isPerSheet}
            onChange={changeMode}
          />
        </RowGroup>
      )}
      {(isPerSheet ? sheetQuestions : [[ALL_SHEETS, fileQuestions] as const]).map(
        ([sheetKey, questions]) => (
          <QuestionCard
            key={sheetKey}
            title={sheetKey || t('import.questionsTitle')}
            questions={questions}
            answers={getSheetAnswers(answers, sheetKey)}
            onChange={(sheetAnswers) => onChange(new Map(answers).set(sheetKey, sheetAnswers))}
          />
        ),
      )}
    </>
  );
}

interface QuestionCardProps {
  title: string;
  questions: ImportQuestions;
  answers: ImportAnswers;
  onChange: (answers: ImportAnswers) => void;
}

function QuestionCard({ title, questions, answers, onChange }: QuestionCardProps) {
  const { t } = useTranslation('gifts');
  const { formatAmount } = useGiftFormatter();
  const categoryOptions = useGiftCategoryOptions();
  const { ambiguousAmount } = questions;

  return (
    <Card>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      {ambiguousAmount !== undefined && (
        <ChoiceQuestion
          label={t('import.unitQuestion', { amount: ambiguousAmount })}
          options={UNITS_KRW.map((value) => ({
            value,
            label: formatAmount(ambiguousAmount * value),
          }))}
          value={answers.unitKRW}
          onChange={(unitKRW) => onChange({ ...answers, unitKRW })}
        />
      )}
      {questions.needsDirection && (
        <ChoiceQuestion
          label={t('fields.direction')}
          options={GIFT_DIRECTIONS.map((value) => ({ value, label: t(`directions.${value}`) }))}
          value={answers.direction}
          onChange={(direction) => onChange({ ...answers, direction })}
        />
      )}
      {questions.needsCategory && (
        <ChoiceQuestion
          label={t('fields.category')}
          options={categoryOptions}
          value={answers.category}
          onChange={(category) => onChange({ ...answers, category })}
        />
      )}
      {questions.needsDate && (
        <RowGroup isInCard>
          <GiftDateRow value={answers.date} onChange={(date) => onChange({ ...answers, date })} />
        </RowGroup>
      )}
    </Card>
  );
}

interface ChoiceQuestionProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function ChoiceQuestion<Value>({ label, ...choiceProps }: ChoiceQuestionProps<Value>) {
  return (
    <VStack gap="xs">
      <SectionTitle>{label}</SectionTitle>
      <ChipGroup>
        <ChoiceChips<Value> {...choiceProps} />
      </ChipGroup>
    </VStack>
  );
}
