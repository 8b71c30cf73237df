import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Dialog } from '../../../components/Dialog';
import { useServices } from '../../../components/ServicesContext';
import { TextField } from '../../../components/TextField';
import { useTranslator } from '../../../components/useTranslator';
import type { TranslationKey } from '../../../i18n/TranslationKey';
import { MAX_NAME_LENGTH } from '../../../lib/validateName';
import type {
  CustomStationErrors,
  CustomStationInput,
} from '../../../services/radio/customStationInput';
import { MAX_SAVED_STATION_COUNT } from '../../../services/radio/RadioRecord';
import type { Station } from '../../../services/radio/Station';
import { MAX_STREAM_URL_LENGTH } from '../../../services/radio/streamUrl';

interface CustomStationDialogProps {
  /** The station to edit; absent for a new one. */
  station?: Station;
  onSaved: () => void;
  onClose: () => void;
}

type Message = [key: TranslationKey, params?: { limit: number }];

const URL_ERROR_MESSAGES: Record<NonNullable<CustomStationErrors['streamUrl']>, Message> = {
  empty: ['radio.urlEmpty'],
  tooLong: ['radio.urlTooLong', { limit: MAX_STREAM_URL_LENGTH }],
  unsupportedScheme: ['radio.urlUnsupportedScheme'],
  malformed: ['radio.urlMalformed'],
  duplicate: ['radio.urlDuplicate'],
  limitReached: ['radio.limitReached', { limit: MAX_SAVED_STATION_COUNT }],
};

export function CustomStationDialog(props: CustomStationDialogProps): ReactNode {
  const { station, onSaved, onClose } = props;
  const { radio } = useServices();
  const { translate } = useTranslator();
  const urlFieldRef = useRef<TextInput>(null);
  const [input, setInput] = useState<CustomStationInput>(station ?? { name: '', streamUrl: '' });
  const [errors, setErrors] = useState<CustomStationErrors>({});

  function updateField(field: keyof CustomStationInput, text: string): void {
    setInput((previous) => ({ ...previous, [field]: text }));
    setErrors((previous) => ({ ...previous, [field]: undefined }));
  }

  async function saveStation(): Promise<void> {
    const saveErrors = await radio.saveCustomStation(input, station?.id);
    if (saveErrors) return setErrors(saveErrors);
    onClose();
    onSaved();
  }

  const nameErrorKey = errors.name === 'tooLong' ? 'radio.nameTooLong' : 'radio.nameEmpty';
  return (
    <Dialog
      title={translate(station ? 'radio.editStream' : 'radio.addStream')}
      action={{ label: translate('common.save'), onPress: saveStation }}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={translate('common.name')}
        defaultValue={station?.name}
        errorMessage={errors.name && translate(nameErrorKey, { limit: MAX_NAME_LENGTH })}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(text) => updateField('name', text)}
        onSubmitEditing={() => urlFieldRef.current?.focus()}
      />
      <TextField
        ref={urlFieldRef}
        label={translate('radio.streamUrl')}
        placeholder="https://"
        defaultValue={station?.streamUrl}
        errorMessage={errors.streamUrl && translate(...URL_ERROR_MESSAGES[errors.streamUrl])}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={(text) => updateField('streamUrl', text)}
        onSubmitEditing={saveStation}
      />
    </Dialog>
  );
}
