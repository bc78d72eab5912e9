import {longPressMap} from '../../dev/browser/mapGestures';
import {expectVisibleText, openBrowserApp} from '../support/openBrowserApp';

it('restores the empty state when a bookmark saved from a long press is swiped away', async () => {
  const app = await openBrowserApp();
  await longPressMap(app);
  await app.pressButton('Bookmark');
  await app.fillField('Name', 'Hotel base');
  await app.pressButton('Save');
  await app.pressButton('Close');
  await app.openTab('Bookmarks');

  const {y} = await app.getControl('button', /^Hotel base/).boundingBox();
  await app.page.mouse.move(280, y + 20);
  await app.page.mouse.down();
  await app.page.mouse.move(100, y + 20, {steps: 10});
  await app.page.mouse.up();
  await app.page.getByText('Delete', {exact: true}).click();

  await expectVisibleText(app, 'No bookmarks yet.');
});
