import { ProfileForm } from '@/components/settings/ProfileForm';
import { useSessionStore } from '@/store';

export default function ProfileScreen() {
  const account = useSessionStore((state) => state.account);
  return account && <ProfileForm account={account} />;
}
