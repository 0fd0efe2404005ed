import { useTranslation } from 'react-i18next';

import { CaseBanner } from '@/components/case/CaseBanner';
import { getStepDateText } from '@/components/steps/stepDisplay';
import {
  Button,
  Footnote,
  Header,
  Heading,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { addBreakHints } from '@/lib/lineBreaks';
import { useTodayStore } from '@/store';

import { ClaimFilingCard } from './ClaimFilingCard';
import { CourtFinderLinks } from './CourtFinderLinks';
import type { FilingScreenProps } from './FilingLoader';
import { InstructionList } from './InstructionList';
import { openFiling, openFilingForm } from './routes';

export function InstructionScreen({ caseView, overview, instructions }: FilingScreenProps) {
  const { t } = useTranslation();
  const today = useTodayStore((state) => state.today);
  const { kind, title, summary, warnings, steps, links, notice } = instructions;
  const isClaim = kind === 'claim';
  const isHeldByFirm = caseView.status === 'accepted';
  const step = caseView.nextSteps.find(({ code }) => code === kind);
  const letters = overview.documents.filter((document) => document.kind !== 'claim');

  const footer = (
    <>
      <Button label={t('filing.fillIn')} onPress={() => openFilingForm(caseView.id, kind)} />
      <Footnote>{t('filing.shortNotice')}</Footnote>
    </>
  );

  return (
    <Screen header={<Header title={t('filing.title')} />} footer={footer} isFooterRaised>
      <Heading variant="title">{addBreakHints(title)}</Heading>
      <Text color="textMuted">{addBreakHints(summary)}</Text>
      {isClaim && <CaseBanner caseView={caseView} />}
      {step && !step.isDone && (
        <Notice tone="issue" icon="clock" message={getStepDateText(t, step, today)} />
      )}
      {isHeldByFirm && <Notice tone="unclear" message={t('filing.heldByFirm')} />}
      {warnings.map((warning) => (
        <Notice
          key={warning.title}
          tone="issue"
          title={warning.title}
          message={addBreakHints(warning.text)}
        />
      ))}
      {isClaim && !isHeldByFirm && <ClaimFilingCard caseView={caseView} />}
      <Section title={t('filing.instructions')}>
        <InstructionList steps={steps} />
        <CourtFinderLinks links={links} />
      </Section>
      {isClaim && letters.length > 0 && (
        <Section title={t('filing.employerLetters')}>
          <ListGroup>
            {letters.map((letter) => (
              <ListRow
                key={letter.kind}
                icon="mail"
                title={addBreakHints(letter.title)}
                onPress={() => openFiling(caseView.id, letter.kind)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Notice message={notice} />
    </Screen>
  );
}
