import type {WebViewProps} from '@services';

// PLACEHOLDER: React Native views only, for both the preview and Jest. It loads nothing.
export function FakeWebView(_props: WebViewProps) {
  return null;
}
