import { expect, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

/** One browser context, driven as an athlete drives a phone. */
export class Phone {
  constructor(readonly page: Page) {}

  /** The topmost layer: an open modal, or else the focused screen. */
  get screen() {
    return this.page.getByTestId(/^(active-screen|modal-sheet)$/).last();
  }

  /** Loads the app at `path`, as a cold start from a link does. */
  async open(path = '/') {
    await this.page.goto(process.env.E2E_PREVIEW_URL + path);
    // A new phone pulls the whole log first.
    await expect(this.screen).toBeVisible({ timeout: 90_000 });
  }

  /** Presses a button, chip, switch or link. A string matches the start of its name. */
  async tap(name: string | RegExp) {
    const pattern = typeof name === 'string' ? new RegExp(`^${escapeRegExp(name)}(?!\\w)`) : name;
    const roles = ['button', 'radio', 'checkbox', 'switch', 'tab', 'link'] as const;
    await roles
      .map((role) => this.screen.getByRole(role, { name: pattern }))
      .reduce((all, locator) => all.or(locator))
      .first()
      .click();
  }

  /** Presses a button outside the screen: in a toast or a dialog. */
  async tapOverlay(name: string) {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  getField(label: string) {
    return this.screen.getByRole('textbox', { name: label, exact: true });
  }

  async fill(label: string, text: string) {
    await this.getField(label).fill(text);
  }

  async expectText(text: string | RegExp) {
    await expect(this.screen.getByText(text).first()).toBeVisible();
  }

  async expectNoText(text: string | RegExp) {
    await expect(this.screen.getByText(text)).toHaveCount(0);
  }

  /** For a figure or chart that has an accessibility label, such as "Minutes: 90". */
  async expectLabel(label: string | RegExp) {
    await expect(this.screen.getByLabel(label).first()).toBeVisible();
  }

  /** Airplane mode. The app cannot be opened again until it ends. */
  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  /** The phone has a connection, but the server does not answer. */
  async setServerReachable(isReachable: boolean) {
    const pattern = `${process.env.E2E_API_URL}/**`;
    if (isReachable) await this.page.unroute(pattern);
    else await this.page.route(pattern, (route) => route.abort());
  }

  /** Runs a sync as returning to the foreground does, and waits for its last page. */
  async sync() {
    const lastPage = this.page.waitForResponse(
      async (response) =>
        response.url().includes('/sync?') && response.ok() && !(await response.json()).hasMore,
    );
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await lastPage;
  }
}
