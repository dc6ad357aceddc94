import type { FileChooser, Locator, Page } from '@playwright/test';

export type Step = (page: Page) => Promise<unknown>;

type Role = Parameters<Page['getByRole']>[0];

const LONG_PRESS_DURATION_MS = 1000;
const SWIPE_INSET = 10;

function findControl(page: Page, name: string | RegExp, role: Role): Locator {
  return page.getByRole(role, { name, exact: true }).first();
}

export function pressControl(name: string | RegExp, role: Role = 'button'): Step {
  return page => findControl(page, name, role).click();
}

export function longPressButton(name: RegExp): Step {
  return page => findControl(page, name, 'button').click({ delay: LONG_PRESS_DURATION_MS });
}

/** Keeps the mouse button down, because a browser would treat its release as a click. */
export function swipeButtonLeft(name: RegExp): Step {
  return async page => {
    const { right, top } = await findControl(page, name, 'button').evaluate(button =>
      button.getBoundingClientRect(),
    );
    await page.mouse.move(right - SWIPE_INSET, top + SWIPE_INSET);
    await page.mouse.down();
    await page.mouse.move(0, top + SWIPE_INSET, { steps: 10 });
  };
}

export function fillField(label: string, text: string): Step {
  return page => page.getByLabel(label, { exact: true }).last().fill(text);
}

export function waitForText(text: string): Step {
  return page => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function chooseFile(buttonName: string, file: Parameters<FileChooser['setFiles']>[0]): Step {
  return async page => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      findControl(page, buttonName, 'button').click(),
    ]);
    await fileChooser.setFiles(file);
  };
}

export const scrollToEnd: Step = page =>
  page.locator('div').evaluateAll(elements =>
    elements
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .forEach(element => {
        element.scrollTop = element.scrollHeight;
      }),
  );
