import { randomUUID } from 'node:crypto';

import { APP_URL } from './devStack.js';
import { publishVideo } from './links.js';

export const WIDE_VIEWPORT = { width: 1000, height: 880 };

/** Drives the app in Chromium as a user would: by role and visible text. */
export class AppPage {
  /** Each page signs in to a drive of its own. */
  driveEmail = `${randomUUID()}@example.test`;

  constructor(page) {
    this.page = page;
    this.root = page.getByRole('main');
    this.panel = page.getByRole('complementary');
    this.cards = page.getByTestId('video-card');
    this.toast = this.root.getByRole('status');
    this.dialog = this.root.getByRole('dialog');
    this.alert = this.root.getByRole('alert');
  }

  getControl(role, name) {
    return this.root.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getField(name) {
    return this.getControl('textbox', name);
  }

  getText(text) {
    return this.root.getByText(text, { exact: true }).filter({ visible: true });
  }

  getCard(title) {
    return this.cards.filter({ hasText: title });
  }

  /** Returns the text of each mounted card in screen order, which recycling makes differ from DOM order. */
  getCardTexts() {
    return this.cards.evaluateAll((cards) =>
      cards
        .map((card) => ({ box: card.getBoundingClientRect(), text: card.textContent }))
        .sort((left, right) => left.box.y - right.box.y || left.box.x - right.box.x)
        .map((card) => card.text),
    );
  }

  async launch(sharedText) {
    await this.page.goto(
      sharedText ? `${APP_URL}/?share=${encodeURIComponent(sharedText)}` : APP_URL,
    );
    await this.getText('Tuckreel').waitFor();
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  openTab(name) {
    return this.getControl('tab', name).click();
  }

  async shareText(text) {
    await this.panel.getByLabel('Text to share').fill(text);
    await this.panel.getByRole('button', { name: 'Share', exact: true }).click();
  }

  async addLink(text) {
    await this.pressButton('Add');
    await this.getField('Video URL').fill(text);
    await this.pressButton('Save');
  }

  /** Shares a new video, adds `tagNames` to it, closes the receiver and resolves with its link. */
  async saveVideo(title, { tagNames = [], ...fields } = {}) {
    const url = await publishVideo({ title, ...fields });
    await this.shareText(url);
    await this.dialog.getByText(title).waitFor();
    if (tagNames.length > 0) {
      await this.pressButton('Add tags');
      await this.enterTags(tagNames);
    }
    await this.getControl('dialog', 'Shared link').getByRole('button', { name: 'Done' }).click();
    return url;
  }

  /** Types each of `tagNames` into the open tag picker, then closes it. */
  async enterTags(tagNames) {
    const picker = this.getControl('dialog', 'Choose tags');
    for (const name of tagNames) {
      await picker.getByRole('textbox').fill(name);
      await picker.getByRole('textbox').press('Enter');
      await picker.getByRole('checkbox', { name, exact: true, checked: true }).waitFor();
    }
    await picker.getByRole('button', { name: 'Done' }).click();
  }

  /** Submits the tag editor on the Tags screen. */
  async createTag(name, colorName = 'Red') {
    await this.pressButton('New tag');
    await this.getField('Name').fill(name);
    await this.getControl('radio', colorName).click();
    await this.pressButton('Create');
  }

  async longPressCard(card) {
    await card.hover();
    await this.page.mouse.down();
    await this.getText('1 selected').waitFor();
    await this.page.mouse.up();
  }

  /** @param {'Free' | 'Premium' | 'Lapsed' | 'Store unreachable'} label */
  setEntitlement(label) {
    return this.panel.getByLabel('Entitlement').selectOption({ label });
  }

  /** Becomes premium, and leaves the Settings screen open. */
  async upgradeToPremium() {
    await this.setEntitlement('Premium');
    await this.openTab('Settings');
    await this.getText('Premium is active').waitFor();
  }

  async openConsentPage(buttonName = /^Sign in to cloud drive/) {
    const popupPromise = this.page.waitForEvent('popup');
    await this.pressButton(buttonName);
    const popup = await popupPromise;
    await popup.getByLabel('Email').fill(this.driveEmail);
    return popup;
  }

  async signInToDrive(buttonName) {
    const popup = await this.openConsentPage(buttonName);
    await popup.getByRole('button', { name: 'Allow' }).click({ noWaitAfter: true });
    await this.getText('Cloud drive connected').waitFor();
  }

  async backUpNow() {
    await this.pressButton('Back up now');
    await this.getText('Backup complete').waitFor();
  }

  /** Picks `file`, a path or an in-memory file, on the Restore screen. */
  async chooseFile(file) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.pressButton(/^Choose a file/);
    const chooser = await chooserPromise;
    await chooser.setFiles(file);
  }

  chooseBackupFile(text) {
    return this.chooseFile({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  }

  async confirmReplace() {
    await this.pressButton(/^Replace library/);
    await this.pressButton('Replace');
    await this.getText('Restore complete').waitFor();
  }

  /** Replaces the library with the backup `text`, and ends on the Library screen. */
  async loadLibrary(text) {
    await this.upgradeToPremium();
    await this.pressButton('Restore');
    await this.chooseBackupFile(text);
    await this.confirmReplace();
    await this.pressButton('Done');
  }

  async reinstall() {
    const loadPromise = this.page.waitForEvent('load');
    await this.panel.getByRole('button', { name: 'Reinstall' }).click();
    await loadPromise;
    await this.getText(/^No videos yet/).waitFor();
  }
}
