import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { PagedQuery } from '@/state/queries/paged-queries';
import { showErrorToast } from '@/state/toast';
import { Button } from '../primitives/Button';

/** Renders nothing once the last page is loaded. */
export function NextPageButton({ query, label }: { query: PagedQuery<unknown>; label: string }): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <View style={styles.row}>
      <Button
        label={label}
        variant="text"
        isBusy={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage({ throwOnError: true }).catch(showErrorToast)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center', paddingVertical: 8 } });
