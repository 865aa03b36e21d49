import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { filterTagsByName } from '@tuckreel/core/tags/tagLists.js';
import { View } from 'react-native';

import { Button } from '../Button.jsx';
import { CheckMark } from '../CheckMark.jsx';
import { ErrorText } from '../ErrorText.jsx';
import { SheetHeader } from '../overlays/SheetHeader.jsx';
import { SearchField } from '../SearchField.jsx';
import { Text } from '../Text.jsx';
import { CreateTagRow } from './CreateTagRow.jsx';
import { TagRow } from './TagRow.jsx';
import { useNewTagDraft } from './useNewTagDraft.js';

const getTagId = (tag) => tag.id;

/**
 * A searchable list of tags, for a tall `Sheet`.
 *
 * @param {object} props
 * @param {(tag: object) => boolean | 'mixed'} [props.getCheckedState] Makes the rows checkboxes.
 * @param {(tag: { name: string, color: string }) => Promise<void>} [props.onCreate] Offers "Create".
 */
export function TagPicker({ title, tags, getCheckedState, onPressTag, onCreate, onClose }) {
  const draft = useNewTagDraft(tags, onCreate);

  function handleSubmit() {
    if (draft.newTag) {
      draft.createTag();
    } else if (draft.matchingTag) {
      if (getCheckedState?.(draft.matchingTag) !== true) onPressTag(draft.matchingTag);
      draft.changeText('');
    }
  }

  function renderTag({ item: tag }) {
    const checked = getCheckedState?.(tag);
    return (
      <TagRow
        tag={tag}
        role={getCheckedState ? 'checkbox' : 'button'}
        aria-label={tag.name}
        aria-checked={checked}
        trailing={getCheckedState && <CheckMark checked={checked} />}
        onPress={() => onPressTag(tag)}
        className="px-4"
      />
    );
  }

  const emptyMessage =
    tags.length === 0 ? 'Type a name to make your first tag.' : 'No matching tags';
  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <SheetHeader title={title}>
          <Button
            label={getCheckedState ? 'Done' : 'Cancel'}
            variant="text"
            onPress={onClose}
            className="-mr-4"
          />
        </SheetHeader>
        <SearchField
          label={onCreate ? 'Find or create a tag' : 'Find a tag'}
          value={draft.text}
          onChangeText={draft.changeText}
          onSubmitEditing={handleSubmit}
          submitBehavior="submit"
          enterKeyHint="done"
          autoCapitalize="sentences"
          autoFocus={tags.length === 0}
        />
        {draft.errorMessage && <ErrorText message={draft.errorMessage} />}
      </View>
      <BottomSheetFlatList
        data={filterTagsByName(tags, draft.text)}
        keyExtractor={getTagId}
        renderItem={renderTag}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          draft.newTag && (
            <CreateTagRow
              tag={draft.newTag}
              onChangeColor={draft.setChosenColor}
              onCreate={draft.createTag}
            />
          )
        }
        ListEmptyComponent={
          !draft.newTag && (
            <Text tone="muted" className="p-8 text-center">
              {emptyMessage}
            </Text>
          )
        }
      />
    </>
  );
}
