import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '@/locales';

import { captureState, preserveMediaQueryEvents, type ProjectSettings } from './capture';
import { test as base } from '../../support/test';

function createApp(page: Page, settings: ProjectSettings, subject: string) {
  const findControl = (role: Parameters<Page['getByRole']>[0], name: string | RegExp) =>
    page.getByRole(role, { name }).last();
  const waitForText = (text: string | RegExp) =>
    page.getByText(text).filter({ visible: true }).last().waitFor();

  return {
    findControl,
    waitForText,
    press: (name: string | RegExp) => findControl('button', name).click(),
    selectTab: (name: string) => findControl('tab', name).click(),
    fill: (name: string, value: string) => findControl('textbox', name).fill(value),
    /** Waits for `expectedText`, if given, and saves the state in every variant. */
    async capture(name: string, expectedText?: string | RegExp): Promise<void> {
      if (expectedText) await waitForText(expectedText);
      await captureState(page, settings, `${subject}-${name}`);
    },
  };
}

interface Fixtures {
  /** Translates into the language of the running project. */
  t: TFunction;
  /** Operates the topmost screen. */
  app: ReturnType<typeof createApp>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  t: ({}, provide, { project }) => provide(i18n.getFixedT(project.metadata.language)),

  app: async ({ page }, provide, { project, file }) => {
    await preserveMediaQueryEvents(page);
    const subject = path.basename(file, '.screens.ts');
    await provide(createApp(page, project.metadata as ProjectSettings, subject));
  },
});
