import { GroupStack } from '@/components/shell/GroupStack';

export default function AuthLayout() {
  return <GroupStack firstScreen="welcome" />;
}
