import { ERRORS, matchesError } from '@protocol/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { describeError } from '@/state/toast';
import { LoadingView, StatusView } from './StatusView';

export function ErrorView({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const isOffline = matchesError(error, ERRORS.offline);
  return (
    <StatusView
      icon={isOffline ? WifiOff : CircleAlert}
      title={describeError(error)}
      description={isOffline ? 'Check your connection, then try again.' : undefined}
      action={{ label: 'Try again', onPress: () => onRetry() }}
    />
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows a query's data, cached or fresh, and otherwise its loading, offline or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorView error={query.error} onRetry={query.refetch} /> : <LoadingView />;
}
