import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { SegmentSwitch } from '@/components/forms/SegmentSwitch';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/primitives/Button';
import { Discover } from './Discover';
import { MyGroups } from './MyGroups';

const VIEWS = [
  { value: 'mine', label: 'My groups' },
  { value: 'discover', label: 'Discover' },
] as const;

export function GroupsScreen(): ReactNode {
  const view = useLocalSearchParams<{ view?: string }>().view === 'discover' ? 'discover' : 'mine';
  return (
    <Screen
      title="Groups"
      actions={
        <Button label="Create group" icon={Plus} variant="leaf" onPress={() => router.push('/group/new')} />
      }
    >
      <OfflineBanner />
      <SegmentSwitch
        label="Group lists"
        options={VIEWS}
        value={view}
        onChange={(value) => router.setParams({ view: value })}
      />
      {view === 'discover' ? <Discover /> : <MyGroups />}
    </Screen>
  );
}
