import { zodResolver } from '@hookform/resolvers/zod';
import { GROUP_LIMITS, groupSettingsSchema, type GroupSettings } from '@protocol/groups';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AvatarPicker } from '@/components/attachments/AvatarPicker';
import { FormTextField } from '@/components/forms/FormTextField';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { useDiscardConfirmation } from '@/components/forms/use-discard-confirmation';
import { useOffscreenFailureToast } from '@/components/forms/use-offscreen-failure-toast';
import { Button } from '@/components/primitives/Button';
import { Text } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';
import { describeError } from '@/state/toast';

interface GroupFormProps {
  groupId: string;
  initialValues: GroupSettings;
  isPublic: boolean;
  submitLabel: string;
  /** `changes` holds the settings that the user has changed. */
  onSubmit(settings: GroupSettings, changes: Partial<GroupSettings>): Promise<void>;
  typePicker?: ReactNode;
  inviteePicker?: ReactNode;
  hasInvitees?: boolean;
}

export function GroupForm({
  groupId,
  initialValues,
  isPublic,
  submitLabel,
  onSubmit,
  typePicker,
  inviteePicker,
  hasInvitees = false,
}: GroupFormProps): ReactNode {
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(groupSettingsSchema),
    defaultValues: initialValues,
  });
  const { errors, isDirty, dirtyFields, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  useDiscardConfirmation((isDirty || hasInvitees) && !isSubmitting && !isSubmitSuccessful);
  const showOffscreenFailure = useOffscreenFailureToast("The group wasn't saved.");
  // A submission whose response was lost may have been applied, so its fields are sent again even if reverted.
  const [submittedFields, setSubmittedFields] = useState<string[]>([]);
  const name = useWatch({ control, name: 'name' });

  const submitForm = handleSubmit(async (settings) => {
    const changedEntries = Object.entries(settings).filter(
      ([field]) => dirtyFields[field as keyof GroupSettings] || submittedFields.includes(field),
    );
    setSubmittedFields(changedEntries.map(([field]) => field));
    try {
      await onSubmit(settings, Object.fromEntries(changedEntries));
    } catch (error) {
      showOffscreenFailure(error);
      setError('root', { message: describeError(error) });
    }
  });

  return (
    <>
      <View style={styles.fields}>
        <Controller
          control={control}
          name="avatar"
          render={({ field }) => (
            <AvatarPicker
              id={groupId}
              name={name}
              shape="leaf"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="name"
          label="Name"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('description')}
        />
        <FormTextField
          control={control}
          name="description"
          label="Description"
          hint={`Optional, up to ${GROUP_LIMITS.descriptionLength} characters.`}
          multiline
        />
      </View>
      {typePicker}
      {isPublic && (
        <Controller
          control={control}
          name="sharesHistory"
          render={({ field }) => (
            <SwitchRow
              title="Show history to newcomers"
              subtitle={`People who join can read up to ${GROUP_LIMITS.historyMessages} recent messages, sent while this was on.`}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {inviteePicker}
      <View style={styles.fields}>
        {errors.root && (
          <Text role="alert" color="danger">
            {errors.root.message}
          </Text>
        )}
        <Button label={submitLabel} isBusy={isSubmitting} onPress={() => submitForm()} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16, paddingHorizontal: SIZES.gutter, paddingVertical: 12 },
});
