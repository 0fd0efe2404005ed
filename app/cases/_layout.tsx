import { GroupStack } from '@/components/shell/GroupStack';

export default function CasesLayout() {
  return <GroupStack />;
}
