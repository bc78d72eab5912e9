import {useEffect, useEffectEvent} from 'react';

import {EmptyState} from '@components';
import type {WebViewProps} from '@services';

/** A web view that loads nothing. It succeeds while `canLoadPage` returns true. */
export function createFakeWebView(canLoadPage: () => boolean) {
  return function FakeWebView({url, onProgress, onError}: WebViewProps) {
    const finishLoading = useEffectEvent(() => (canLoadPage() ? onProgress(1) : onError()));

    useEffect(() => {
      finishLoading();
    }, []);

    return <EmptyState icon="public" tone="neutral" title="Partner page" message={url} />;
  };
}
