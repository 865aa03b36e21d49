const MAX_NESTING_DEPTH = 5;

function findVideoObject(node, depth) {
  if (node === null || typeof node !== 'object' || depth > MAX_NESTING_DEPTH) return null;
  if ([node['@type']].flat().includes('VideoObject')) return node;

  // Other properties, such as `itemListElement`, hold related videos and not the page's own.
  const children = Array.isArray(node) ? node : [node['@graph'], node.mainEntity, node.video];
  return children.map((child) => findVideoObject(child, depth + 1)).find(Boolean) ?? null;
}

/** Returns the first string in a JSON-LD value: a string, an object with `key`, or an array. */
function getString(value, key) {
  const [item] = [value].flat();
  return [item, item?.[key]].find((text) => typeof text === 'string');
}

/**
 * Reads the first `VideoObject` of a JSON-LD script. Returns null for none or for invalid JSON.
 *
 * @returns {{ name?: string, thumbnailUrl?: string, authorName?: string } | null}
 */
export function parseVideoObject(jsonText) {
  if (!jsonText.includes('VideoObject')) return null;
  let document;
  try {
    // Templates often leave raw line breaks inside strings, which JSON forbids.
    document = JSON.parse(jsonText.replace(/[\t\n\r]/g, ' '));
  } catch {
    return null;
  }
  const video = findVideoObject(document, 0);
  if (!video) return null;
  return {
    name: getString(video.name ?? video.headline, '@value'),
    thumbnailUrl: getString(video.thumbnailUrl ?? video.thumbnail ?? video.image, 'url'),
    authorName: getString(video.author ?? video.creator, 'name'),
  };
}
