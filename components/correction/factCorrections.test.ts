import { buildAnalysis, buildFacts } from '@/test/caseFixtures';

import { applyCorrection, findFactTopic, getSelection, listFactNames } from './factCorrections';
import { FACT_TOPICS } from './factTopics';

const CHOICES = FACT_TOPICS.flatMap((topic) => topic.choices.map((choice) => ({ topic, choice })));
const worksCouncilTopic = findFactTopic('worksCouncil')!;

function selectWorksCouncil(code: string) {
  return { choice: worksCouncilTopic.choices.find((choice) => choice.code === code)!, date: null };
}

test('every correctable fact belongs to exactly one topic', () => {
  expect(FACT_TOPICS.flatMap(listFactNames).sort()).toEqual(Object.keys(buildFacts()).sort());
});

test.each(CHOICES)(
  '$topic.code reads back as $choice.code after that correction',
  ({ topic, choice }) => {
    const selection = { choice, date: choice.dateFactName ? '2027-06-30' : null };

    const corrections = applyCorrection(buildAnalysis(), topic, selection);

    expect(getSelection(topic, buildFacts(corrections))).toEqual(selection);
  },
);

test('a correction sets all facts of its topic and keeps the other corrections', () => {
  const analysis = buildAnalysis({
    facts: buildFacts({ effectiveDate: null }),
    readFacts: buildFacts(),
    correctedFactNames: ['effectiveDate'],
  });

  expect(applyCorrection(analysis, worksCouncilTopic, selectWorksCouncil('not_heard'))).toEqual({
    effectiveDate: null,
    mentionsWorksCouncil: true,
    mentionsWorksCouncilHearing: false,
    mentionsWorksCouncilObjection: false,
    worksCouncilHearingNotHeld: true,
  });
});

test('choosing what was read stores no correction', () => {
  expect(applyCorrection(buildAnalysis(), worksCouncilTopic, selectWorksCouncil('heard'))).toEqual(
    {},
  );
});
