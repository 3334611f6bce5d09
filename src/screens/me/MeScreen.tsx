import { useValue } from '@legendapp/state/react';
import { router, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { RadioGroup, type RadioOption } from '@/components/forms/RadioGroup';
import { ListRow } from '@/components/layout/ListRow';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { ProfileSummary } from '@/components/people/ProfileSummary';
import { Button } from '@/components/primitives/Button';
import { Icon, type IconGlyph } from '@/components/primitives/Icon';
import { account$ } from '@/state/account';
import { setThemePreference, themePreference$, type ThemePreference } from '@/state/theme';
import { confirmAndSignOut } from './sign-out-flow';

const ENTRIES: { title: string; icon: IconGlyph; href: Href }[] = [
  { title: 'Privacy', icon: Shield, href: '/settings/privacy' },
];

const THEME_OPTIONS: RadioOption<ThemePreference>[] = [
  { value: 'device', label: 'Device' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function MeScreen(): ReactNode {
  const profile = useValue(() => account$.get()?.profile);
  const themePreference = useValue(themePreference$);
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
      {ENTRIES.map(({ title, icon, href }) => (
        <ListRow
          key={title}
          title={title}
          icon={icon}
          trailing={<Icon glyph={ChevronRight} size={18} color="secondaryText" />}
          onPress={() => router.push(href)}
        />
      ))}
      <RadioGroup
        label="Theme"
        options={THEME_OPTIONS}
        value={themePreference}
        onChange={setThemePreference}
      />
      <SectionHeading>Account</SectionHeading>
      <ListRow icon={LogOut} title="Sign out" isDestructive onPress={confirmAndSignOut} />
    </ScrollScreen>
  );
}
