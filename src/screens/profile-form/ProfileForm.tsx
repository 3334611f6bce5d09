import { zodResolver } from '@hookform/resolvers/zod';
import { matchesError } from '@protocol/errors';
import { LIMITS } from '@protocol/limits';
import { profileInputSchema, saveProfileEndpoint, USER_ERRORS, type ProfileInput } from '@protocol/users';
import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AvatarPicker } from '@/components/attachments/AvatarPicker';
import { FormTextField } from '@/components/forms/FormTextField';
import { useDiscardConfirmation } from '@/components/forms/use-discard-confirmation';
import { useOffscreenFailureToast } from '@/components/forms/use-offscreen-failure-toast';
import { Button } from '@/components/primitives/Button';
import { Text } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';
import { runWrite } from '@/state/queries/writes';
import { getClient } from '@/state/session/session-state';
import { describeError } from '@/state/toast';

interface ProfileFormProps {
  initialValues: ProfileInput;
  onSaved(): void | Promise<void>;
}

function saveProfile(input: ProfileInput): Promise<unknown> {
  return runWrite(async ({ blobs, rest }) => {
    if (input.avatar) await blobs.uploadBlobs([input.avatar.blobId]);
    return rest.callEndpoint(saveProfileEndpoint, input);
  });
}

export function ProfileForm({ initialValues, onSaved }: ProfileFormProps): ReactNode {
  const { control, handleSubmit, setError, setFocus, setValue } = useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: initialValues,
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  useDiscardConfirmation(isDirty && !isSubmitting && !isSubmitSuccessful);
  const showOffscreenFailure = useOffscreenFailureToast("Your profile wasn't saved.");
  const [displayName, avatar] = useWatch({ control, name: ['displayName', 'avatar'] });

  const submitForm = handleSubmit(async (input) => {
    try {
      await saveProfile(input);
      await onSaved();
    } catch (error) {
      showOffscreenFailure(error);
      setError(matchesError(error, USER_ERRORS.handleTaken) ? 'handle' : 'root', {
        message: describeError(error),
      });
    }
  });

  return (
    <View style={styles.form}>
      <AvatarPicker
        id={getClient().userId}
        name={displayName}
        shape="circle"
        value={avatar ?? null}
        onChange={(pointer) => setValue('avatar', pointer, { shouldDirty: true })}
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('handle')}
      />
      <FormTextField
        control={control}
        name="handle"
        label="Handle"
        hint={`People find you by it. ${LIMITS.handleMinLength} to ${LIMITS.handleMaxLength} letters (a to z), digits or underscores.`}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {errors.root && (
        <Text role="alert" color="danger">
          {errors.root.message}
        </Text>
      )}
      <Button label="Save" isBusy={isSubmitting} onPress={() => submitForm()} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 20, padding: SIZES.gutter } });
