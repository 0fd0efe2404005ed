import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { openCorrection } from '@/components/case/routes';
import { Card, KeyValueRow, TextLink } from '@/components/ui';
import { formatDate, formatMoney } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';

import type { AnswerTopic } from './answerTopics';

export function AnswerCards({ caseView, canCorrect }: { caseView: CaseView; canCorrect: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { employmentStart, monthlyGross, specialProtections } = caseView;
  const protections = specialProtections.map((item) => t(`details.protections.${item}.label`));

  const renderRow = (label: string, value: string | null | undefined) => (
    <KeyValueRow label={label} value={value || t('facts.notGiven')} />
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
        {renderRow(
          t('details.labels.receivedDate'),
          formatDate(caseView.receivedDate, language, 'longWithWeekday'),
        )}
        {renderLink('received')}
      </Topic>
      <Topic>
        {renderRow(t('details.labels.employerName'), caseView.employerName)}
        {renderRow(
          t('details.labels.employmentStart'),
          employmentStart && formatDate(employmentStart, language),
        )}
        {renderRow(
          t('facts.answerLabels.employerSize'),
          t(`details.sizes.${caseView.employerSize}`),
        )}
        {renderRow(t('facts.answerLabels.worksCouncil'), t(`common.${caseView.worksCouncil}`))}
        {renderRow(
          t('facts.answerLabels.signerIsPrincipal'),
          t(`common.${caseView.signerIsPrincipal}`),
        )}
        {renderRow(
          t('details.labels.monthlyGross'),
          monthlyGross && formatMoney(monthlyGross, language),
        )}
        {renderRow(t('details.labels.age'), caseView.age?.toString())}
        {renderLink('workplace')}
      </Topic>
      <Topic>
        {renderRow(t('details.labels.specialProtections'), protections.join(', '))}
        {renderRow(
          t('facts.answerLabels.hasLegalInsurance'),
          t(`common.${caseView.hasLegalInsurance}`),
        )}
        {renderLink('protection')}
      </Topic>
    </Group>
  );
}
