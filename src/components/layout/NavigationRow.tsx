import { router, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Badge } from '../primitives/Badge';
import { Icon } from '../primitives/Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface NavigationRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  href: Href;
  /** The number of requests that await an answer on that screen. */
  pendingCount?: number;
}

/** A row that opens another screen. */
export function NavigationRow({ href, pendingCount = 0, ...rowProps }: NavigationRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <>
          <Badge count={pendingCount} label={`${pendingCount} waiting`} />
          <Icon glyph={ChevronRight} size={18} color="secondaryText" />
        </>
      }
      onPress={() => router.navigate(href)}
    />
  );
}
