import type {DatePickerProps} from '@services';

// PLACEHOLDER: React Native views only, for both the preview and Jest.
export function FakeDatePicker(_props: DatePickerProps) {
  return null;
}
