import type { CaseAnalysis, ReportNote } from '@/api/generated';

type NotePosition = 'deadline' | 'estimate' | 'details';

const NOTE_POSITIONS: Record<ReportNote['code'], NotePosition> = {
  late_admission: 'deadline',
  severance_offer_at_risk: 'deadline',
  estimate_assumes_timely_action: 'estimate',
  reason_not_checked: 'estimate',
  severance_not_guaranteed: 'details',
  further_attack_point: 'details',
  costs: 'details',
};

/** Returns the notes that belong at `position`. A code from a newer server goes to the details. */
export function listNotes(analysis: CaseAnalysis, position: NotePosition): ReportNote[] {
  return analysis.notes.filter(({ code }) => (NOTE_POSITIONS[code] ?? 'details') === position);
}
