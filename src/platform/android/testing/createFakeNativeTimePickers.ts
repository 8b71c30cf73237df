type NativePickerName =
  'RNCDatePicker' | 'RNCTimePicker' | 'RNCMaterialDatePicker' | 'RNCMaterialTimePicker';

/** The TurboModules, by name, that @react-native-community/datetimepicker requires on import. */
export function createFakeNativeTimePickers(): Record<NativePickerName, { open: jest.Mock }> {
  return {
    RNCDatePicker: { open: jest.fn() },
    RNCTimePicker: { open: jest.fn().mockResolvedValue({ action: 'dismissedAction' }) },
    RNCMaterialDatePicker: { open: jest.fn() },
    RNCMaterialTimePicker: { open: jest.fn() },
  };
}
