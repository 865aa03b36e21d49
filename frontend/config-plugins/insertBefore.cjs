/** Inserts `code` before `anchor`, once. Throws when an upgrade has removed the anchor. */
module.exports = function insertBefore(source, anchor, code) {
  if (source.includes(code)) return source;
  if (!source.includes(anchor))
    throw new Error(`The generated source lacks the anchor "${anchor}"`);
  return source.replace(anchor, () => code + anchor);
};
