import { type ReactNode, useState } from 'react';

import type { IconName } from '../../../components/Icon';
import { MenuRow } from '../../../components/MenuRow';
import { OptionsSheet } from '../../../components/OptionsSheet';

interface ChoiceRowProps<Value> {
  label: string;
  icon: IconName;
  choices: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current choice and opens a sheet with all of them. */
export function ChoiceRow<Value>(props: ChoiceRowProps<Value>): ReactNode {
  const { label, icon, choices, value, onChange } = props;
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <MenuRow
        label={label}
        icon={icon}
        value={choices.find((choice) => choice.value === value)?.label}
        hasChevron
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionsSheet
          title={label}
          options={choices.map((choice) => ({
            label: choice.label,
            isSelected: choice.value === value,
            onPress: () => onChange(choice.value),
          }))}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
