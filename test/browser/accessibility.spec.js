import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '../support/browser/fixtures.js';
import { generateUrl } from '../support/browser/links.js';

// Without animations, axe never measures the contrast of a half-faded element.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function expectNoSeriousViolations(app, readyLocator) {
  await readyLocator.waitFor();
  const { violations } = await new AxeBuilder({ page: app.page }).include('main').analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  expect.soft(descriptions).toEqual([]);
}

async function checkLibraryScreens(app) {
  await app.shareText(generateUrl());
  await expectNoSeriousViolations(app, app.dialog.getByRole('checkbox', { name: 'Cooking' }));
  await app.pressButton('Add tags');
  await expectNoSeriousViolations(app, app.getField('Find or create a tag'));
  await app.launch();
  await expectNoSeriousViolations(app, app.getCard('Pasta'));
  await app.longPressCard(app.getCard('Pasta'));
  await expectNoSeriousViolations(app, app.getText('1 selected'));
  await app.pressButton('Delete');
  await expectNoSeriousViolations(app, app.dialog);
  await app.pressButton('Cancel');
  await app.pressButton('Cancel selection');
  await app.addLink('no link');
  await expectNoSeriousViolations(app, app.alert);
  await app.pressButton('Cancel');
  await app.getCard('Pasta').click();
  await expectNoSeriousViolations(app, app.getButton(/^Accept/).first());
  await app.pressButton('Back');
}

async function checkTagScreens(app) {
  await app.openTab('Tags');
  await expectNoSeriousViolations(app, app.getButton('Options for Cooking'));
  await app.createTag('cooking');
  await expectNoSeriousViolations(app, app.alert);
}

for (const themeName of ['Light', 'Dark', 'Neon Cyber', 'Midnight Aurora']) {
  test(`axe finds nothing serious in the ${themeName} theme`, async ({ app }) => {
    test.slow();
    await app.saveVideo('Pasta', { tagNames: ['Cooking', 'Quick'] });
    await app.upgradeToPremium();
    await app.getControl('radio', themeName).click();
    await expectNoSeriousViolations(app, app.getButton('Erase all data'));
    await checkLibraryScreens(app);
    await checkTagScreens(app);
  });
}

test('axe finds nothing serious on the Paywall', async ({ app }) => {
  await app.openTab('Settings');
  await app.pressButton(/^Upgrade to Premium/);
  await expectNoSeriousViolations(app, app.getButton('Subscribe'));
});
