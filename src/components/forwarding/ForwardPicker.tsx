import { LIMITS } from '@protocol/limits';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ForwardItem, ForwardSource } from '@/lib/forwarding/forward-messages';
import { formatTargetNames, getTargetKey, type ForwardTarget } from '@/lib/forwarding/forward-targets';
import type { ClosePopup } from '@/state/popups';
import { describeError } from '@/state/toast';
import { confirmDiscard } from '../forms/use-discard-confirmation';
import { CommentBar } from '../messages/CommentBar';
import { Panel } from '../popups/Panel';
import { Text } from '../primitives/Text';
import { ForwardSummary } from './ForwardSummary';
import { ForwardTargetList } from './ForwardTargetList';
import { confirmAudience, loadChangedItems, submitForward } from './submit-forward';

const SOURCE_CHANGED_TEXT =
  'A message was edited or deleted just now. Check what will be forwarded, then send again.';

const TARGET_LIMIT_TEXT = `You can forward to ${LIMITS.forwardTargets} chats at a time. Untick one to choose another.`;

interface ForwardPickerProps {
  sources: ForwardSource[];
  /** The content of `sources` when the picker opened. */
  initialItems: ForwardItem[];
  close: ClosePopup<true>;
}

export function ForwardPicker({ sources, initialItems, close }: ForwardPickerProps): ReactNode {
  const [items, setItems] = useState(initialItems);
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

  async function forwardShownItems(): Promise<void> {
    if (!(await confirmAudience(items, targets))) return;
    const changedItems = await loadChangedItems(sources, items);
    if (changedItems) {
      setItems(changedItems);
      return showError(SOURCE_CHANGED_TEXT);
    }
    await submitForward(items, targets, comment);
    close(true);
  }

  async function dismissPicker(): Promise<void> {
    if (comment.trim() === '' || (await confirmDiscard())) close(null);
  }

  function submitPicker(): void {
    if (!canSubmit) return;
    setIsSubmitting(true);
    forwardShownItems()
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
      onDismiss={dismissPicker}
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
            <ForwardSummary contents={items.map(({ content }) => content)} />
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
