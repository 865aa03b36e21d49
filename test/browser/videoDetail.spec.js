import { sendControlRequest } from '../support/browser/devStack.js';
import { expect, test } from '../support/browser/fixtures.js';
import { getSample } from '../support/browser/links.js';

test.describe('editing', () => {
  let url;
  test.beforeEach(async ({ app }) => {
    url = await app.saveVideo('Fetched title', { tagNames: ['Cooking'] });
    await app.cards.click();
  });

  test('a note survives Back and a relaunch', async ({ app }) => {
    await app.getField('Note').pressSequentially('Tip at 4:10');
    await app.pressButton('Back');
    await app.cards.click();
    await expect(app.getField('Note')).toHaveValue('Tip at 4:10');
    await app.launch();
    await app.cards.click();
    await expect(app.getField('Note')).toHaveValue('Tip at 4:10');
  });

  test('Back asks before discarding a note that is too long', async ({ app }) => {
    await app.getField('Note').fill('x'.repeat(501));
    await expect(app.alert).toHaveText('A note can have up to 500 characters');
    await app.pressButton('Back');
    await app.pressButton('Keep editing');
    await expect(app.getText('501/500')).toBeVisible();
  });

  test('metadata that arrives during a title edit leaves the edit alone', async ({ app }) => {
    await sendControlRequest('links/update', { url, title: 'Renamed', authorName: 'New Channel' });
    await sendControlRequest('links/hold', { url });
    await app.pressButton('Refresh metadata');
    await app.pressButton('Edit title');
    await app.getField('Title').fill('My title');
    await sendControlRequest('links/release', { url });
    await expect(app.getText(/New Channel/)).toBeVisible();
    await app.pressButton('Finish editing');
    await expect(app.getControl('heading', 'My title')).toBeVisible();
  });

  test('tapping a chip removes its tag', async ({ app }) => {
    await app.pressButton('Remove Cooking');
    await app.pressButton('Back');
    await expect(app.cards).toHaveText('YouTubeFetched titleToday');
  });
});

test('markup in a title, tag, note or link stays text', async ({ app, page }) => {
  const markup = '<b id="injected">x</b>';
  const url = 'https://videos.example/watch?q=%3Cb%20id%3D%22injected%22%3E';
  await app.saveVideo(markup, { tagNames: [markup] });
  await app.shareText(url);
  await app.pressButton('Done');
  await app.getCard(markup).click();
  await app.getField('Note').fill(markup);
  await expect(app.getControl('heading', markup)).toBeVisible();
  await expect(page.locator('#injected')).toHaveCount(0);
});

test.describe('playback', () => {
  async function openSample(app, sampleId) {
    await app.shareText(getSample(sampleId).shareText);
    await app.pressButton('Done');
    await app.cards.click();
  }

  const getEmbedFrame = (app) =>
    app.root.getByTitle('Video player').contentFrame().locator('iframe');

  for (const platform of ['youtube', 'tiktok', 'instagram', 'x', 'facebook', 'vimeo', 'twitch']) {
    test(`loads the ${platform} player on a tap`, async ({ app }) => {
      await openSample(app, platform);
      await app.pressButton('Play video');
      await expect(
        getEmbedFrame(app).contentFrame().getByText(getSample(platform).title),
      ).toBeVisible();
      await expect(app.root.getByRole('progressbar')).toBeHidden();
    });
  }

  test("starts from the link's start time", async ({ app }) => {
    await openSample(app, 'long-title');
    await app.pressButton('Play video');
    await expect(getEmbedFrame(app)).toHaveAttribute('src', /start%3D250/);
  });

  for (const sampleId of ['removed', 'unembeddable']) {
    test(`offers to open the ${sampleId} sample outside`, async ({ app }) => {
      await openSample(app, sampleId);
      await app.pressButton('Play video');
      await expect(app.getText("Can't play here")).toBeVisible();
      await expect(app.getButton('Open in app/browser')).toBeVisible();
    });
  }

  test('offers no player for another site', async ({ app }) => {
    await openSample(app, 'other');
    await expect(app.getButton('Open in app/browser')).toBeVisible();
    await expect(app.getButton('Play video')).toBeHidden();
  });
});
