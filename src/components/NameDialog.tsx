import { type ReactNode, useState } from 'react';

import { Dialog } from './Dialog';
import { TextField } from './TextField';
import { useTranslator } from './useTranslator';

interface NameDialogProps {
  title: string;
  message?: string;
  initialName?: string;
  submitLabel: string;
  /** Resolves to an error message to show under the field, or to undefined to close the dialog. */
  onSubmit: (name: string) => Promise<string | undefined>;
  onClose: () => void;
}

export function NameDialog(props: NameDialogProps): ReactNode {
  const { title, message, initialName = '', submitLabel, onSubmit, onClose } = props;
  const { translate } = useTranslator();
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitName(): Promise<void> {
    const submitError = await onSubmit(name);
    if (submitError === undefined) onClose();
    else setErrorMessage(submitError);
  }

  return (
    <Dialog
      title={title}
      message={message}
      action={{ label: submitLabel, onPress: submitName }}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={translate('common.name')}
        defaultValue={initialName}
        errorMessage={errorMessage}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={(text) => {
          setName(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
