import type {AppPage} from './appPage';

/** A station's name, and the short name of its line. */
export type StationChoice = [name: string, lineName: string];

export async function openTransit(app: AppPage): Promise<void> {
  await app.openTab(app.t('common.tabs.Transit'));
  await app.getControl('img', app.t('transit.diagram.label')).waitFor();
}

export function openStationPicker({t, pressButton}: AppPage, end: 'from' | 'to'): Promise<void> {
  return pressButton(new RegExp(`^${t(`transit.planner.${end}`)}: `));
}

export async function chooseStation(
  app: AppPage,
  end: 'from' | 'to',
  [name, lineName]: StationChoice,
): Promise<void> {
  await openStationPicker(app, end);
  await app.fillField(app.t('transit.picker.search'), name);
  await app.pressButton(`${name}, ${app.t('transit.lineTitle', {name: lineName})}`);
}

export async function planTransitTrip(app: AppPage, from: StationChoice, to: StationChoice) {
  await openTransit(app);
  await chooseStation(app, 'from', from);
  await chooseStation(app, 'to', to);
  await app.pressButton(app.t('transit.planner.go'));
}

/** Returns the box of a label of the diagram, in the page's coordinates. */
export async function getLabelBox({page}: AppPage, text: string) {
  const box = await page.getByTestId('schematic').getByText(text, {exact: true}).boundingBox();
  if (!box) {
    throw new Error(`The diagram has no visible label with text "${text}"`);
  }
  return box;
}

export async function pressDiagramLabel(app: AppPage, text: string): Promise<void> {
  const {x, y, width, height} = await getLabelBox(app, text);
  await app.page.mouse.click(x + width / 2, y + height / 2);
}
