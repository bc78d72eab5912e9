export default function tearDownPreview() {
  globalThis.previewServer.stopServer();
}
