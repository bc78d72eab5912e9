import type {AppPage} from './appPage';

/** Presses "Choose a file" on the Import and export screen, and picks a file with `text`. */
export async function chooseFile(app: AppPage, name: string, text: string): Promise<void> {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(app.t('tracker.importExport.chooseFile')),
  ]);
  await chooser.setFiles({name, mimeType: 'application/octet-stream', buffer: Buffer.from(text)});
}
