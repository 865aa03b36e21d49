const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withFinalizedMod } = require('expo/config-plugins');

const insertBefore = require('./insertBefore.cjs');

const ATTACHMENT_LOOP = '      for (index, attachment) in (attachments).enumerated() {';

// expo-share-intent passes on only the last attachment's type, so a caption or a picture after
// the URL would replace it. Its handlers open the app when they are given the last index.
const HANDLE_LINK_FIRST = `      let inlineAttachments = attachments.filter { !$0.hasItemConformingToTypeIdentifier(self.fileURLType) }
      if let link = inlineAttachments.first(where: { $0.hasItemConformingToTypeIdentifier(self.urlContentType) }) {
        await handleUrl(content: content, attachment: link, index: attachments.count - 1)
        return
      }
`;

/** `extensionName` is expo-share-intent's `iosShareExtensionName`. */
module.exports = function withIosLinkPriority(config, { extensionName }) {
  async function patchShareExtension(modConfig) {
    const targetName = extensionName.replace(/[^a-z0-9]/gi, '');
    const filePath = path.join(
      modConfig.modRequest.platformProjectRoot,
      targetName,
      'ShareViewController.swift',
    );
    await writeFile(
      filePath,
      insertBefore(await readFile(filePath, 'utf8'), ATTACHMENT_LOOP, HANDLE_LINK_FIRST),
    );
    return modConfig;
  }
  return withFinalizedMod(config, ['ios', patchShareExtension]);
};
