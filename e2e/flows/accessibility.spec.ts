import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '../../src/ui/theme/tokens';
import { ALL_STATES } from '../states/allStates';
import { openScreenState } from '../states/ScreenState';
import { PHONE_VIEWPORT } from '../support/devices';
import { switchTheme } from '../support/switchTheme';

type RunOptions = Parameters<AxeBuilder['options']>[0];

const CONTROL_ROLES = ['button', 'radio', 'searchbox', 'switch', 'tab'] as const;

/** This rule misreads a row when the viewport cuts off one of its lines, so it runs in TALL_VIEWPORT. */
const VISIBLE_LABEL_RULE = 'label-content-name-mismatch';
const TALL_VIEWPORT = { ...PHONE_VIEWPORT, height: 3000 };

async function listSeriousViolations(
  page: Page,
  ruleOptions: RunOptions = { rules: { [VISIBLE_LABEL_RULE]: { enabled: false } } },
) {
  // The preview has no frames, so axe does not need the extra page that its default mode opens.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], ...ruleOptions })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

async function listSmallControls(page: Page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role, { disabled: false })).reduce(
    (union, locator) => union.or(locator),
  );
  const sizes = await controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
      name: ariaLabel ?? textContent,
      width: offsetWidth,
      height: offsetHeight,
    })),
  );
  return sizes.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}

for (const [stateName, state] of Object.entries(ALL_STATES)) {
  test(`${stateName} is accessible`, { tag: state.isMain ? [] : '@extended' }, async ({ page }) => {
    await openScreenState(page, state);
    expect.soft(await listSmallControls(page), 'controls under 48 dp').toEqual([]);
    expect.soft(await listSeriousViolations(page), 'axe in the light theme').toEqual([]);

    await switchTheme(page, 'dark');
    expect.soft(await listSeriousViolations(page), 'axe in the dark theme').toEqual([]);

    await page.setViewportSize(TALL_VIEWPORT);
    const labelViolations = await listSeriousViolations(page, { runOnly: [VISIBLE_LABEL_RULE] });
    expect.soft(labelViolations, 'names that omit the visible text').toEqual([]);
  });
}
