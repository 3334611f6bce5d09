import { listDevicesEndpoint } from '@protocol/accounts';
import pLimit from 'p-limit';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SafetyNumberGrid } from '@/components/people/SafetyNumberGrid';
import { Dialog } from '@/components/popups/Dialog';
import { SIZES } from '@/constants/layout';
import { declineHistoryRequest } from '@/lib/backup/answer-history-request';
import type { HistoryRequest } from '@/lib/backup/history-requests';
import { runHistorySendTask } from '@/state/backup/history-tasks';
import { popupsDismissing, showPopup, type ClosePopup } from '@/state/popups';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';
import { getClient } from '@/state/session/session-state';

type PromptResult = 'approved' | 'withdrawn';

// These dialogs look alike. Stacked, one could take an approval that was meant for another.
const showSerially = pLimit(1);

/** Dismissing the dialog declines the request. The returned function closes it without an answer. */
function showHistoryRequestDialog(request: HistoryRequest, deviceName: string): () => void {
  const client = getClient();
  const title = `Send your history to ${deviceName}?`;
  let closeDialog: ClosePopup<PromptResult> | undefined;
  // Set when the request ends while its dialog is still queued.
  let queuedResult: PromptResult | null | undefined;
  const unsubscribe = popupsDismissing.addListener(() => (queuedResult = null));

  function renderDialog(close: ClosePopup<PromptResult>): ReactNode {
    closeDialog = close;
    return (
      <Dialog
        title={title}
        message="It will get your messages and albums. Approve only if you asked for this, and that device shows the same safety number."
        confirmButton={{ label: 'Approve', onPress: () => close('approved') }}
        dismissLabel="Decline"
        onDismiss={() => close(null)}
      >
        <View style={styles.safetyNumber}>
          <SafetyNumberGrid safetyNumber={request.safetyNumber} />
        </View>
      </Dialog>
    );
  }

  async function answerRequest(result: PromptResult | null): Promise<void> {
    if (result === 'approved') await runHistorySendTask(request);
    else if (result === null) await declineHistoryRequest(client, request);
  }

  const dialogResult = showSerially(async () =>
    queuedResult === undefined ? showPopup(title, renderDialog) : queuedResult,
  );
  client.runInBackground(dialogResult.then(answerRequest));
  return () => {
    unsubscribe();
    queuedResult = 'withdrawn';
    closeDialog?.('withdrawn');
  };
}

/** Asks the user about `request` for as long as it is mounted and the requesting device is linked. */
export function HistoryRequestPrompt({ request }: { request: HistoryRequest }): ReactNode {
  const devices = useEndpointQuery(listDevicesEndpoint, {}).data;
  const deviceName = devices?.find(({ id }) => id === request.remoteDeviceId)?.name;
  useEffect(
    () => (deviceName ? showHistoryRequestDialog(request, deviceName) : undefined),
    [request, deviceName],
  );
  return null;
}

// The grid has a gutter of its own, and the dialog has one already.
const styles = StyleSheet.create({ safetyNumber: { marginHorizontal: -SIZES.gutter } });
