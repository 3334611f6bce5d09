import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, type TextInputKeyPressEvent } from 'react-native';
import { TextInput } from '../primitives/TextInput';
import type { MultilineInputProps } from './multiline-input-props';

// Safari reports the Enter that ends a composition with this key code, and without `isComposing`.
const IME_KEY_CODE = 229;
const CONTAINER_STYLE = { display: 'grid', alignItems: 'start' };

function isSubmitKey({ key, shiftKey, isComposing, keyCode }: KeyboardEvent): boolean {
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== IME_KEY_CODE;
}

function fitHeightToText(container: HTMLElement, textArea: HTMLTextAreaElement): void {
  textArea.style.height = '';
  if (textArea.value === '') {
    container.style.height = '';
    return;
  }
  // The container keeps its height during the measurement, or the list above would lose its scroll offset.
  textArea.style.height = `${textArea.scrollHeight}px`;
  container.style.height = `${textArea.offsetHeight}px`;
}

export function MultilineInput({ onSubmit, ...props }: MultilineInputProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const { width } = useWindowDimensions();

  useLayoutEffect(() => {
    const textArea = containerRef.current?.querySelector('textarea');
    if (containerRef.current && textArea) fitHeightToText(containerRef.current, textArea);
  }, [props.value, width]);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSubmitKey(event.nativeEvent as KeyboardEvent)) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <div ref={containerRef} style={CONTAINER_STYLE}>
      <TextInput multiline numberOfLines={1} enterKeyHint="send" onKeyPress={handleKeyPress} {...props} />
    </div>
  );
}
