import { type ReactNode, useState } from 'react';

import { Dialog } from '../../../components/Dialog';
import { useServices } from '../../../components/ServicesContext';
import { TextField } from '../../../components/TextField';
import { useTranslator } from '../../../components/useTranslator';
import { parseSleepMinutes, SLEEP_MINUTES_RANGE } from '../../../services/sleep-timer/SleepTimer';

export function MinutesDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { sleepTimer } = useServices();
  const { translate } = useTranslator();
  const [text, setText] = useState('');
  const [isInvalid, setInvalid] = useState(false);

  function submitMinutes(): void {
    const minutes = parseSleepMinutes(text);
    if (minutes === null) return setInvalid(true);
    void sleepTimer.startForMinutes(minutes);
    onClose();
  }

  return (
    <Dialog
      title={translate('sleepTimer.stopAfter')}
      action={{ label: translate('sleepTimer.start'), onPress: submitMinutes }}
      onClose={onClose}
    >
      <TextField
        autoFocus
        inputMode="numeric"
        enterKeyHint="done"
        submitBehavior="submit"
        label={translate('sleepTimer.minutesRange', SLEEP_MINUTES_RANGE)}
        errorMessage={
          isInvalid ? translate('sleepTimer.minutesError', SLEEP_MINUTES_RANGE) : undefined
        }
        onChangeText={(nextText) => {
          setText(nextText);
          setInvalid(false);
        }}
        onSubmitEditing={submitMinutes}
      />
    </Dialog>
  );
}
