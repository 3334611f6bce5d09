import { useValue } from '@legendapp/state/react';
import { getBackupEndpoint } from '@protocol/backups';
import { router, type Href } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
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
import { ListRow, type ListRowProps } from '@/components/layout/ListRow';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { navigateToProfile } from '@/components/people/profile-navigation';
import { ProfileSummary } from '@/components/people/ProfileSummary';
import { Button } from '@/components/primitives/Button';
import { Icon, type IconGlyph } from '@/components/primitives/Icon';
import { account$ } from '@/state/account';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';
import { getClient } from '@/state/session/session-state';
import { setThemePreference, themePreference$, type ThemePreference } from '@/state/theme';
import { confirmAndDeleteAccount } from './delete-account-flow';
import { confirmAndSignOut } from './sign-out-flow';

interface Entry {
  title: string;
  icon: IconGlyph;
  href: Href;
}

const CONTENT_ENTRIES: Entry[] = [
  { title: 'Albums', icon: Images, href: '/albums' },
  { title: 'Vault', icon: LockKeyhole, href: '/vault' },
];

const SETTINGS_ENTRIES: Entry[] = [
  { title: 'Privacy', icon: Shield, href: '/settings/privacy' },
  { title: 'Backup', icon: CloudUpload, href: '/settings/backup' },
  { title: 'Devices', icon: MonitorSmartphone, href: '/settings/devices' },
  { title: 'Notifications', icon: Bell, href: '/settings/notifications' },
];

const THEME_OPTIONS: RadioOption<ThemePreference>[] = [
  { value: 'device', label: 'Device' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function EntryRow(props: Pick<ListRowProps, 'title' | 'icon' | 'onPress'>): ReactNode {
  return <ListRow {...props} trailing={<Icon glyph={ChevronRight} size={18} color="secondaryText" />} />;
}

function EntryList({ entries }: { entries: Entry[] }): ReactNode {
  return entries.map(({ title, icon, href }) => (
    <EntryRow key={title} title={title} icon={icon} onPress={() => router.push(href)} />
  ));
}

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
      <EntryRow title="My posts" icon={Newspaper} onPress={() => navigateToProfile(getClient().userId)} />
      <EntryList entries={CONTENT_ENTRIES} />
      <SectionHeading>Settings</SectionHeading>
      <EntryList entries={SETTINGS_ENTRIES} />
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
