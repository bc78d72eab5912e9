// PLACEHOLDER
export function BatteryNoticeScreen() {
  return null;
}
