import { expect, type Locator, type Page } from '@playwright/test';
import type { DesktopClient } from '../../../dev/desktop/desktopClient';
import type { StoreApi } from 'zustand/vanilla';

// Declared here because importing dev/phone would load React Native's globals into Node code.
type SystemState = Record<string, unknown>;
declare global {
  interface Window {
    phoneControls: { state: StoreApi<SystemState>; openUrl(url: string): Promise<void> };
  }
}

/** Operates /phone.html as a user does. Locators match only the screen that is on top. */
export class PhonePage {
  constructor(readonly page: Page) {}

  async open(query: Record<string, string> = {}) {
    await this.page.goto(`/phone.html?${new URLSearchParams(query)}`);
    await this.page.getByRole('button').first().waitFor();
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getSwitch(name: string): Locator {
    return this.page.getByRole('switch', { name });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.locator('#root').getByText(text).filter({ visible: true });
  }

  getRows(): Locator {
    return this.page.getByTestId('person-row').filter({ visible: true });
  }

  getRow(displayName: string): Locator {
    return this.getRows().filter({ has: this.page.getByText(displayName, { exact: true }) });
  }

  /** `lamp` is a status and a variant, such as "free-lit" or "video-outline". */
  async expectLamp(displayName: string, lamp: string, timeout?: number) {
    await expect(this.getRow(displayName).getByTestId(`lamp-${lamp}`)).toBeVisible({ timeout });
  }

  async setSystemState(changes: SystemState) {
    await this.page.evaluate(state => window.phoneControls.state.setState(state), changes);
  }

  getSystemState(): Promise<SystemState> {
    return this.page.evaluate(() => window.phoneControls.state.getState());
  }

  async openUrl(url: string) {
    await this.page.evaluate(link => window.phoneControls.openUrl(link), url);
  }

  async saveName(displayName: string) {
    await this.getField('Name').fill(displayName);
    await this.getButton('Save').click();
  }

  /** Drags a row horizontally. A negative `distance` is to the left. */
  async swipeRow(displayName: string, distance: number) {
    const position = { x: 200, y: 40 };
    await this.getRow(displayName).hover({ position });
    const { x, y } = await this.getRow(displayName).evaluate(row => row.getBoundingClientRect());
    await this.page.mouse.down();
    await this.page.mouse.move(x + position.x + distance, y + position.y, { steps: 10 });
    await this.page.mouse.up();
  }

  async removePerson(displayName: string) {
    await this.getRow(displayName).click();
    await this.getButton('Remove').click();
    await this.page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  }

  /** Pairs through a link with a pre-approved code, and waits for the first status. */
  async follow(desktop: DesktopClient, displayName: string) {
    await this.openUrl((await desktop.createCode({ preApproved: true })).url);
    await this.page.getByRole('textbox').fill(displayName);
    await this.page.getByRole('textbox').press('Enter');
    await expect(this.getRow(displayName).getByTestId(/^lamp-\w+-(lit|off)$/)).toBeVisible();
  }
}
