import { normalizeHandle, type Profile } from '@protocol/users';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, type ReactNode } from 'react';
import { useUserSearch } from '@/state/queries/user-search';
import { QueryView } from '../layout/QueryView';
import { StatusView } from '../layout/StatusView';

interface UserSearchResultsProps {
  typedHandle: string;
  renderProfile(profile: Profile): ReactNode;
  /** Shown while nothing is typed. */
  idleContent?: ReactNode;
}

export function UserSearchResults({
  typedHandle,
  renderProfile,
  idleContent,
}: UserSearchResultsProps): ReactNode {
  const search = useUserSearch(typedHandle);
  if (normalizeHandle(typedHandle) === '') return idleContent;
  return (
    <QueryView query={search}>
      {(profiles) =>
        profiles.length > 0 ? (
          profiles.map((profile) => <Fragment key={profile.id}>{renderProfile(profile)}</Fragment>)
        ) : (
          <StatusView
            icon={SearchX}
            title="Nobody found"
            description="Check the spelling. Handles use the letters a–z, digits and underscores."
          />
        )
      }
    </QueryView>
  );
}
