import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { SPACING } from './tokens';

interface TextEditorProps extends Pick<
  TextInputProps,
  'maxLength' | 'multiline' | 'placeholder' | 'inputMode'
> {
  title: string;
  label: string;
  initialText: string;
  /** Returns the message to show beside the field, or null when the trimmed text is valid. */
  validateText?: (text: string) => string | null;
  /** Receives the trimmed text. If it throws, the editor stays open with the text. */
  onSave: (text: string) => void;
  onClose: () => void;
}

/** A Sheet that edits one text, and asks before it drops changes. */
export function TextEditor({
  title,
  initialText,
  validateText,
  onSave,
  onClose,
  ...field
}: TextEditorProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function changeText(changedText: string): void {
    setText(changedText.slice(0, field.maxLength));
    setError(null);
    setIsConfirmingClose(false);
  }

  function saveText(): void {
    const validationError = validateText?.(text.trim());
    if (validationError) return setError(validationError);
    try {
      onSave(text.trim());
      onClose();
    } catch {
      setError("Couldn't save. Your phone may be out of storage.");
    }
  }

  function requestClose(): void {
    if (text === initialText) onClose();
    else setIsConfirmingClose(true);
  }

  return (
    <Sheet title={title} onClose={requestClose}>
      <TextField
        {...field}
        autoFocus
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={field.multiline ? undefined : saveText}
      />
      {isConfirmingClose && <Notice title="Save your changes?" fill="surfaceRaised" />}
      <View style={styles.buttons}>
        {isConfirmingClose && (
          <Button label="Discard" variant="secondary" onPress={onClose} style={styles.button} />
        )}
        <Button label="Save" onPress={saveText} style={styles.button} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
