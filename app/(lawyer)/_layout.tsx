import { GroupStack } from '@/components/shell/GroupStack';

export default function LawyerLayout() {
  return <GroupStack firstScreen="pool" />;
}
