import type {Page} from 'playwright-core';

import {sizes} from '@theme/metrics';

// Links inside a paragraph are exempt; an article also lists them as rows.
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = CONTROL_ROLES.map(role => `[role=${role}]:visible`).join();

/** Returns one problem for each visible control that has no label or too small a touch target. */
export async function auditControls(page: Page): Promise<string[]> {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    // A virtualized list can remove a row between the query and this callback.
    elements
      .filter(element => element.isConnected)
      .map(element => ({
        label: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
  );

  return controls
    .filter(
      ({label, width, height}) =>
        !/[\p{L}\d]/u.test(label) || Math.min(width, height) < sizes.touchTarget,
    )
    .map(({label, width, height}) => `Control with label "${label}" is ${width} × ${height}`);
}
