import type { Locator, Page } from '@playwright/test';

/** The manager's grid, by names and column titles. */
export class GuestSheet {
  constructor(private readonly page: Page) {}

  get names(): Locator {
    return this.page.getByRole('gridcell').locator('bdi, i');
  }

  get totals(): Locator {
    return this.page.getByLabel('Totals of the rows shown');
  }

  row(name: string): Locator {
    return this.page.getByRole('row').filter({ has: this.page.getByText(name, { exact: true }) });
  }

  async cell(name: string, title: string): Promise<Locator> {
    const header = this.page.getByRole('columnheader', { name: title, exact: true });
    return this.row(name).locator(`[aria-colindex="${await header.getAttribute('aria-colindex')}"]`);
  }

  async goTo(name: string, title: string): Promise<void> {
    await (await this.cell(name, title)).click();
  }

  async paste(text: string): Promise<void> {
    await this.page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await this.page.keyboard.press('ControlOrMeta+V');
  }

  async filter(title: string, value: string): Promise<void> {
    await this.page.getByRole('button', { name: 'Filter', exact: true }).click();
    const form = this.page.getByRole('dialog');
    await form.getByLabel('Filter by').selectOption({ label: title });
    await form.getByRole('combobox', { name: 'Value' }).click();
    await this.page.getByRole('listbox').getByRole('option', { name: value, exact: true }).click();
  }
}
