import { expect } from '@playwright/test';

/** A cell of the feed chart, by its product and weeks: "Base, Bloom, week 3". */
export const cell = (page, name) =>
  page.getByRole('button').and(page.locator(`[aria-label^="${name}: "]`));

/** One action, like a value typed into any other field: reaching the field is part of it. */
export async function typeDose(app, page, name, text) {
  if (!(await app.field(name).isVisible())) {
    await app.tap(cell(page, name));
    app.actions--;
  }
  await expect(app.field(name)).toBeFocused();
  await app.type(name, text);
}

export const storedRows = async (app) =>
  (await app.stored('planRows')).sort((a, b) => a.order - b.order);
