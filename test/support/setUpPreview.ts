import {startPreviewServer} from '../../dev/browser/previewServer';

/** Jest global setup: one preview server for all browser tests. */
export default async function setUpPreview() {
  globalThis.previewServer = await startPreviewServer(['--sample']);
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
