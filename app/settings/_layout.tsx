import { GroupStack } from '@/components/shell/GroupStack';

export default function SettingsLayout() {
  return <GroupStack />;
}
