import {
  buildBackupTag,
  buildBackupText,
  buildBackupVideo,
  buildBackupVideoTag,
} from '../support/backupFiles.js';
import { expect, test } from '../support/browser/fixtures.js';
import { generateUrl } from '../support/browser/links.js';

test('the receiver invites making the first tag, in a chosen color', async ({ app }) => {
  await app.shareText(generateUrl());
  await app.pressButton('Create your first tag');
  await app.getField('Find or create a tag').fill('#Travel');
  await app.pressButton('Change colour');
  await app.getControl('radio', 'Blue').click();
  await app.pressButton('Create Travel');
  await app.pressButton('Done');
  await expect(app.getControl('checkbox', 'Travel')).toHaveCSS(
    'border-top-color',
    'rgb(59, 130, 246)',
  );
});

test('the receiver shows eight recent tags that stay in place when tapped', async ({ app }) => {
  await app.saveVideo('First', { tagNames: [...'AJIHGFEDCB'] });
  await app.shareText(generateUrl());
  await app.dialog.getByRole('checkbox', { name: 'I' }).click();
  await expect(app.dialog.getByRole('checkbox', { checked: true })).toHaveText(['I']);
  await expect(app.dialog.getByRole('checkbox')).toHaveText([...'BCDEFGHI']);
});

test('the editor shows a length error beside the field', async ({ app }) => {
  await app.openTab('Tags');
  await app.createTag('x'.repeat(31));
  await expect(app.alert).toHaveText('A tag name can have up to 30 characters');
});

test.describe('with two tagged videos', () => {
  test.beforeEach(async ({ app }) => {
    await app.saveVideo('Pasta', { tagNames: ['Recipes', 'Weekend'] });
    await app.saveVideo('Risotto', { tagNames: ['Cooking', 'Weekend'] });
    await app.openTab('Tags');
  });

  test('tapping a tag shows its videos', async ({ app }) => {
    await app.pressButton('Recipes 1 video');
    await expect(app.cards).toHaveText([/Pasta/]);
  });

  test('tapping a tag puts its chip first in the filter row', async ({ app }) => {
    await app.pressButton('Recipes 1 video');
    await expect(app.root.getByRole('checkbox')).toHaveText([
      'Recipes',
      'Weekend',
      'Cooking',
      'Untagged',
    ]);
  });

  test('typing finds a tag', async ({ app }) => {
    await app.getField('Find a tag').fill('COOK');
    await expect(app.getButton(/videos?$/)).toHaveText([/Cooking/]);
  });

  test('sorting by use puts the most used first', async ({ app }) => {
    await app.pressButton('Sort');
    await app.getControl('radio', 'Most used').click();
    await expect(app.getButton(/videos?$/)).toHaveText([/Weekend/, /Cooking/, /Recipes/]);
  });

  test('a rename shows on the cards', async ({ app }) => {
    await app.pressButton('Options for Recipes');
    await app.pressButton('Rename or recolour');
    await app.getField('Name').fill('Dinner');
    await app.pressButton('Save');
    await app.openTab('Library');
    await expect(app.getCard('Pasta')).toContainText('Dinner');
  });

  test.describe('and a filter on one tag', () => {
    test.beforeEach(async ({ app }) => {
      await app.pressButton('Recipes 1 video');
      await app.openTab('Tags');
      await app.pressButton('Options for Recipes');
    });

    test('deleting the tag names its count and clears the filter', async ({ app }) => {
      await app.pressButton('Delete');
      await expect(app.dialog).toContainText('It will be removed from 1 video.');
      await app.pressButton('Delete');
      await app.openTab('Library');
      await expect(app.cards).toHaveCount(2);
    });

    test('merging the tag moves the filter to the target', async ({ app }) => {
      await app.pressButton('Merge into…');
      await app.pressButton('Cooking');
      await app.pressButton('Merge');
      await app.openTab('Library');
      await expect(app.getControl('checkbox', 'Cooking')).toBeChecked();
      await expect(app.cards).toHaveCount(2);
    });
  });
});

test.describe('with 200 tags, 20 of them on one of two videos', () => {
  test.beforeEach(async ({ app }) => {
    const tags = Array.from({ length: 200 }, (_value, index) => buildBackupTag(`T${100 + index}`));
    const videoTags = tags.slice(1, 21).map((tag) => buildBackupVideoTag('full', tag.id));
    await app.loadLibrary(
      buildBackupText({
        videos: [buildBackupVideo('full'), buildBackupVideo('bare')],
        tags,
        videoTags,
      }),
    );
  });

  test('the card shows three chips and a count', async ({ app }) => {
    await expect(app.getCard('Video full')).toContainText('T101T102T103+17');
  });

  test('a 201st tag names the limit', async ({ app }) => {
    await app.openTab('Tags');
    await app.createTag('One more');
    await expect(app.alert).toContainText('You can have up to 200 tags.');
  });

  test('a 21st tag names the limit and stays unchecked', async ({ app }) => {
    await app.getCard('Video full').click();
    await app.pressButton('Add tag');
    await app.getControl('checkbox', 'T100').click();
    await expect(app.toast).toHaveText('A video can have up to 20 tags.');
    await expect(app.getControl('checkbox', 'T100')).not.toBeChecked();
  });

  test('a bulk add counts the skipped video', async ({ app }) => {
    await app.longPressCard(app.getCard('Video full'));
    await app.getCard('Video bare').click();
    await app.pressButton('Add tag');
    await app.dialog.getByRole('checkbox', { name: 'T100' }).click();
    await expect(app.toast).toContainText('1 video skipped');
  });
});
