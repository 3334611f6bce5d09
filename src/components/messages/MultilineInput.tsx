import type { ReactNode } from 'react';
import { TextInput } from '../primitives/TextInput';
import type { MultilineInputProps } from './multiline-input-props';

/** A field that grows with its text, up to the `maxHeight` of its style. */
export function MultilineInput({ onSubmit: _onSubmit, ...props }: MultilineInputProps): ReactNode {
  return <TextInput multiline submitBehavior="newline" textAlignVertical="center" {...props} />;
}
