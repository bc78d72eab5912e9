// PLACEHOLDER
export function PinPickerScreen() {
  return null;
}
