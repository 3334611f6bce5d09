import type { RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { TextInputProps } from '../primitives/TextInput';

export interface MultilineInputProps extends TextInputProps {
  ref?: RefObject<TextInput | null>;
  value: string;
  /** Called for Enter in a browser. A phone's return key breaks the line. */
  onSubmit(): void;
}
