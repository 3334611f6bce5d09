import { fileReportEndpoint, type ReportReason, type ReportSubject } from '@protocol/reports';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { showPopup, type ClosePopup } from '@/state/popups';
import { runWrite } from '@/state/queries/writes';
import { describeError, showToast } from '@/state/toast';
import { RadioGroup, type RadioOption } from '../forms/RadioGroup';
import { Dialog } from '../popups/Dialog';
import { Text } from '../primitives/Text';

const REASON_OPTIONS: RadioOption<ReportReason>[] = [
  { value: 'spam', label: 'Spam or a scam' },
  { value: 'harassment', label: 'Harassment or hate' },
  { value: 'harmful', label: 'Illegal or dangerous' },
  { value: 'other', label: 'Something else' },
];

const DISCLOSURES: Record<ReportSubject['kind'], string> = {
  message:
    "This shows the message's text, its file names and its sender to the operator of this service. The rest of the chat stays encrypted.",
  person: "This shows the person's name and handle to the operator of this service. No messages are shared.",
  group:
    "This shows the group's name and description to the operator of this service. No messages are shared.",
  post: "This shows the post's text and its author to the operator of this service.",
  comment: 'This shows the comment and its author to the operator of this service.',
};

interface ReportDialogProps {
  title: string;
  subject: ReportSubject;
  close: ClosePopup<true>;
}

function ReportDialog({ title, subject, close }: ReportDialogProps): ReactNode {
  const [reason, setReason] = useState<ReportReason>('spam');
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function sendReport(): Promise<void> {
    setIsSending(true);
    try {
      await runWrite(({ rest }) => rest.callEndpoint(fileReportEndpoint, { subject, reason }));
      close(true);
    } catch (error) {
      setErrorMessage(describeError(error));
      setIsSending(false);
    }
  }

  return (
    <Dialog
      title={title}
      message={`${DISCLOSURES[subject.kind]} Only the operator learns who reported it.`}
      confirmButton={{ label: 'Report', variant: 'danger', isBusy: isSending, onPress: sendReport }}
      onDismiss={() => close(null)}
    >
      <View style={styles.reasons}>
        <RadioGroup<ReportReason>
          label="Reason"
          options={REASON_OPTIONS}
          value={reason}
          onChange={setReason}
        />
      </View>
      {errorMessage !== null && (
        <Text role="alert" color="danger">
          {errorMessage}
        </Text>
      )}
    </Dialog>
  );
}

export async function showReportDialog(subject: ReportSubject): Promise<void> {
  const title = `Report this ${subject.kind}?`;
  const isReported = await showPopup<true>(title, (close) => (
    <ReportDialog title={title} subject={subject} close={close} />
  ));
  if (isReported) showToast('Report sent. Thank you.');
}

// The rows bring their own gutter and heading space.
const styles = StyleSheet.create({ reasons: { marginHorizontal: -SIZES.gutter, marginTop: -16 } });
