import { useLocalSearchParams } from 'expo-router';

import { CaseLoader } from '@/components/case/CaseLoader';
import { EvidenceView } from '@/components/evidence/EvidenceView';

export default function EvidenceScreen() {
  const { caseId, subject } = useLocalSearchParams<{ caseId: string; subject: string }>();
  return (
    <CaseLoader caseId={caseId}>
      {(caseView) => <EvidenceView caseView={caseView} subjectCode={subject} />}
    </CaseLoader>
  );
}
