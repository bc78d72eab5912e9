// PLACEHOLDER: mounted inside the ready NavigationContainer, outside every screen.
export function ResumeRecordingDialog() {
  return null;
}
