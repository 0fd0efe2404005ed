import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { openCorrection } from '@/components/case/routes';
import { Card, KeyValueRow, TextLink } from '@/components/ui';
import { formatDate, formatMoney } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';

import { type AnswerName, getAnswerLabel } from './answerLabels';
import type { AnswerTopic } from './answerTopics';

export function AnswerCards({ caseView, canCorrect }: { caseView: CaseView; canCorrect: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { employmentStart, monthlyGross, specialProtections } = caseView;
  const protections = specialProtections.map((item) => t(`details.protections.${item}.label`));

  const renderRow = (name: AnswerName, value: string | null | undefined) => (
    <KeyValueRow label={getAnswerLabel(t, name)} value={value || t('facts.notGiven')} />
  );
  const renderLink = (topic: AnswerTopic) =>
    canCorrect && (
      <TextLink
        icon="edit-3"
        label={t(`facts.changeAnswers.${topic}`)}
        onPress={() => openCorrection(caseView.id, topic)}
      />
    );

  // Without the links, one card holds all answers.
  const [Group, Topic] = canCorrect ? [Fragment, Card] : [Card, Fragment];

  return (
    <Group>
      <Topic>
        {renderRow('receivedDate', formatDate(caseView.receivedDate, language, 'longWithWeekday'))}
        {renderLink('received')}
      </Topic>
      <Topic>
        {renderRow('employerName', caseView.employerName)}
        {renderRow('employmentStart', employmentStart && formatDate(employmentStart, language))}
        {renderRow('employerSize', t(`details.sizes.${caseView.employerSize}`))}
        {renderRow('worksCouncil', t(`common.${caseView.worksCouncil}`))}
        {renderRow('signerIsPrincipal', t(`common.${caseView.signerIsPrincipal}`))}
        {renderRow('monthlyGross', monthlyGross && formatMoney(monthlyGross, language))}
        {renderRow('age', caseView.age?.toString())}
        {renderLink('workplace')}
      </Topic>
      <Topic>
        {renderRow('specialProtections', protections.join(', '))}
        {renderRow('hasLegalInsurance', t(`common.${caseView.hasLegalInsurance}`))}
        {renderLink('protection')}
      </Topic>
    </Group>
  );
}
