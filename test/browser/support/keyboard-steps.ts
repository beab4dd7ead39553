import { expect, type Locator } from '@playwright/test';

/** More than any screen has Tab stops. */
export const MAX_TAB_PRESS_COUNT = 30;

const hasFocus = (control: Locator): Promise<boolean> =>
  control.evaluate((element) => element === document.activeElement);

/** Presses Tab until `control` has the focus, and checks that the user can see that it has. */
export async function tabToControl(control: Locator): Promise<void> {
  for (let count = 0; count < MAX_TAB_PRESS_COUNT && !(await hasFocus(control)); count += 1) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  await expect(control).not.toHaveCSS('outline-style', 'none');
}

export async function activateByKeyboard(control: Locator, key = 'Enter'): Promise<void> {
  await tabToControl(control);
  await control.page().keyboard.press(key);
}

/** A line feed in `text` presses Enter. */
export async function typeByKeyboard(field: Locator, text: string): Promise<void> {
  await tabToControl(field);
  await field.page().keyboard.type(text);
}
