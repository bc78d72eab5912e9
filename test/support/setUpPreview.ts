import {startPreviewServer} from '../../dev/browser/previewServer';
import {ensureSamplePack} from '../../dev/sample/ensureSamplePack';

/** Jest global setup: one preview server for all browser tests. */
export default async function setUpPreview() {
  globalThis.previewServer = await startPreviewServer(await ensureSamplePack());
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
