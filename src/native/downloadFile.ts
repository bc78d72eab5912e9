import BlobUtil from 'react-native-blob-util';

import type {FileDownload} from '@services';

/** The library sets no read timeout for Android downloads, so a lost signal would hang them. */
const STALL_TIMEOUT_MS = 60_000;

export async function downloadFile(download: FileDownload): Promise<number> {
  const {url, destinationPath, signal, onProgress} = download;
  if (signal.aborted) {
    throw new Error(`The download of url "${url}" was aborted`);
  }

  const request = BlobUtil.config({path: destinationPath}).fetch('GET', url, {
    // With a compressed response the library reports no progress on Android.
    'Accept-Encoding': 'identity',
    'Cache-Control': 'no-cache',
  });
  const cancelRequest = () => request.cancel();
  let stallTimer = setTimeout(cancelRequest, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', cancelRequest);
  request.progress(receivedBytes => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(cancelRequest, STALL_TIMEOUT_MS);
    onProgress(receivedBytes);
  });

  try {
    return (await request).info().status;
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', cancelRequest);
  }
}
