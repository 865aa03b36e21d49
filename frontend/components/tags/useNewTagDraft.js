import { getNextTagColor } from '@tuckreel/core/tags/palette.js';
import { findTagByName, normalizeTagName } from '@tuckreel/core/tags/tag.js';
import { useState } from 'react';

import { describeError } from '../../messages/describeError.js';

/** Holds the tag picker's text and, when it names no existing tag, the tag that it would create. */
export function useNewTagDraft(tags, onCreate) {
  const [text, setText] = useState('');
  const [chosenColor, setChosenColor] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  const name = normalizeTagName(text);
  const matchingTag = name ? findTagByName(tags, name) : undefined;
  const canCreate = Boolean(onCreate && name && !matchingTag);
  const newTag = canCreate ? { name, color: chosenColor ?? getNextTagColor(tags) } : null;

  function changeText(value) {
    setText(value);
    setErrorMessage(null);
  }

  async function createTag() {
    try {
      await onCreate(newTag);
      changeText('');
      setChosenColor(null);
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  return { text, matchingTag, newTag, errorMessage, changeText, setChosenColor, createTag };
}
