import type { CaseAnalysis, Evidence, ReportAttackPoint, ReportCheck } from '@/api/generated';
import type { IconName, Tone } from '@/components/ui';

export type Finding = ReportCheck | ReportAttackPoint;

export const VERDICT_STYLES: Record<ReportCheck['verdict'], { icon: IconName; tone: Tone }> = {
  issue: { icon: 'flag', tone: 'issue' },
  unclear: { icon: 'help-circle', tone: 'unclear' },
  pass: { icon: 'check', tone: 'primary' },
};

export function getVerdict(finding: Finding): ReportCheck['verdict'] {
  return 'verdict' in finding ? finding.verdict : 'issue';
}

export function listEvidence(analysis: CaseAnalysis, factNames: readonly string[]): Evidence[] {
  return analysis.evidence.filter(({ factName }) => factNames.includes(factName));
}

/** An attack point's evidence is that of its check, whose code outlasts a correction. */
export function getSubjectCode(finding: Finding): string {
  return 'checkCode' in finding && finding.checkCode ? finding.checkCode : finding.code;
}
