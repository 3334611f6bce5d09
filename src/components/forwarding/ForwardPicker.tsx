import { LIMITS } from '@protocol/limits';
import type { MessageContent } from '@protocol/message-content';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ForwardSource } from '@/lib/forwarding/forward-messages';
import { formatTargetNames, getTargetKey, type ForwardTarget } from '@/lib/forwarding/forward-targets';
import type { ClosePopup } from '@/state/popups';
import { describeError } from '@/state/toast';
import { CommentBar } from '../messages/CommentBar';
import { Panel } from '../popups/Panel';
import { Text } from '../primitives/Text';
import { ForwardSummary } from './ForwardSummary';
import { ForwardTargetList } from './ForwardTargetList';
import { submitForward } from './submit-forward';

const TARGET_LIMIT_TEXT = `You can forward to ${LIMITS.forwardTargets} chats at a time. Untick one to choose another.`;

interface ForwardPickerProps {
  sources: ForwardSource[];
  /** The content of `sources` when the picker opened. */
  contents: MessageContent[];
  close: ClosePopup<true>;
}

export function ForwardPicker({ sources, contents, close }: ForwardPickerProps): ReactNode {
  const [targets, setTargets] = useState<ForwardTarget[]>([]);
  const [comment, setComment] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const canSubmit = targets.length > 0 && !isSubmitting;

  function showError(text: string): void {
    setErrorText(text);
    AccessibilityInfo.announceForAccessibility(text);
  }

  function toggleTarget(target: ForwardTarget): void {
    const otherTargets = targets.filter((selected) => getTargetKey(selected) !== getTargetKey(target));
    if (otherTargets.length === LIMITS.forwardTargets) return showError(TARGET_LIMIT_TEXT);
    setErrorText(null);
    setTargets(otherTargets.length < targets.length ? otherTargets : [...targets, target]);
  }

  function submitPicker(): void {
    if (!canSubmit) return;
    setIsSubmitting(true);
    submitForward(sources, targets, comment)
      .then((wasForwarded) => wasForwarded && close(true))
      .catch((error: unknown) => showError(describeError(error)))
      .finally(() => setIsSubmitting(false));
  }

  return (
    <Panel
      title="Forward to"
      accessory={
        <Text variant="caption" color="secondaryText" aria-live="polite" style={styles.counter}>
          {`${targets.length} of ${LIMITS.forwardTargets}`}
        </Text>
      }
      onDismiss={() => close(null)}
    >
      <ForwardTargetList selectedKeys={targets.map(getTargetKey)} onToggle={toggleTarget} />
      <CommentBar
        label="Add a comment"
        value={comment}
        error={errorText}
        header={
          <>
            {/* A search can hide ticked rows, so the recipients are named here. */}
            {targets.length > 0 && (
              <Text variant="small" color="secondaryText" numberOfLines={2}>
                {`To ${formatTargetNames(targets)}`}
              </Text>
            )}
            <ForwardSummary contents={contents} />
          </>
        }
        canSubmit={canSubmit}
        onChangeText={setComment}
        onSubmit={submitPicker}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ counter: { marginRight: 12 } });
