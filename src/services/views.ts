export interface WebViewProps {
  url: string;
  /** Decides every navigation, including the first. */
  isUrlAllowed(url: string): boolean;
  onUrlChange(url: string): void;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
  onError(): void;
}

/** A modal date picker, visible while it is mounted. */
export interface DatePickerProps {
  title: string;
  value: Date;
  minimumDate: Date;
  onConfirm(date: Date): void;
  onCancel(): void;
}
