import { GroupStack } from '@/components/shell/GroupStack';

export default function EmployeeLayout() {
  return <GroupStack firstScreen="home" />;
}
