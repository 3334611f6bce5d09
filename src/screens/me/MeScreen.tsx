import { useValue } from '@legendapp/state/react';
import { getBackupEndpoint } from '@protocol/backups';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Images from 'lucide-react-native/icons/images';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Pencil from 'lucide-react-native/icons/pencil';
import Shield from 'lucide-react-native/icons/shield';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { RadioGroup, type RadioOption } from '@/components/forms/RadioGroup';
import { ListRow } from '@/components/layout/ListRow';
import { NavigationRow } from '@/components/layout/NavigationRow';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { ProfileSummary } from '@/components/people/ProfileSummary';
import { Button } from '@/components/primitives/Button';
import { account$ } from '@/state/account';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';
import { getClient } from '@/state/session/session-state';
import { setThemePreference, themePreference$, type ThemePreference } from '@/state/theme';
import { confirmAndDeleteAccount } from './delete-account-flow';
import { confirmAndSignOut } from './sign-out-flow';

const THEME_OPTIONS: RadioOption<ThemePreference>[] = [
  { value: 'device', label: 'Device' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function MeScreen(): ReactNode {
  const profile = useValue(() => account$.get()?.profile);
  const themePreference = useValue(themePreference$);
  const backup = useEndpointQuery(getBackupEndpoint, {}).data?.backup;
  return (
    <ScrollScreen
      title="Me"
      actions={
        <Button
          label="Edit profile"
          variant="leaf"
          icon={Pencil}
          onPress={() => router.push('/settings/profile')}
        />
      }
    >
      {profile && <ProfileSummary profile={profile} />}
      <NavigationRow icon={Newspaper} title="My posts" href={`/user/${getClient().userId}`} />
      <NavigationRow icon={Images} title="Albums" href="/albums" />
      <NavigationRow icon={LockKeyhole} title="Vault" href="/vault" />
      <SectionHeading>Settings</SectionHeading>
      <NavigationRow icon={Shield} title="Privacy" href="/settings/privacy" />
      <NavigationRow icon={CloudUpload} title="Backup" href="/settings/backup" />
      <NavigationRow icon={MonitorSmartphone} title="Devices" href="/settings/devices" />
      <NavigationRow icon={Bell} title="Notifications" href="/settings/notifications" />
      <RadioGroup
        label="Theme"
        options={THEME_OPTIONS}
        value={themePreference}
        onChange={setThemePreference}
      />
      <SectionHeading>Account</SectionHeading>
      <ListRow icon={LogOut} title="Sign out" isDestructive onPress={() => confirmAndSignOut(backup)} />
      <ListRow icon={UserRoundX} title="Delete account" isDestructive onPress={confirmAndDeleteAccount} />
    </ScrollScreen>
  );
}
