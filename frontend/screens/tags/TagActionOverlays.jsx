import { Sheet } from '../../components/overlays/Sheet.jsx';
import { TagPicker } from '../../components/tags/TagPicker.jsx';
import { useTags } from '../../hooks/useTags.js';
import { DeleteTagDialog } from './DeleteTagDialog.jsx';
import { MergeTagsDialog } from './MergeTagsDialog.jsx';
import { TagEditor } from './TagEditor.jsx';
import { TagMenu } from './TagMenu.jsx';

/**
 * Shows the sheet or dialog for the current step of an action on a tag.
 *
 * @param {object} props
 * @param {{ type: 'menu' | 'edit' | 'chooseTarget' | 'merge' | 'delete', tag?: object, targetTag?: object } | null} props.action
 */
export function TagActionOverlays({ action, onChangeAction }) {
  const { type, tag, targetTag } = action ?? {};
  const { data: tags = [] } = useTags();
  const closeAction = () => onChangeAction(null);

  return (
    <>
      <Sheet label="Tag options" onClose={closeAction}>
        {type === 'menu' && (
          <TagMenu
            tag={tag}
            canMerge={tags.length > 1}
            onChoose={(nextType) => onChangeAction({ type: nextType, tag })}
          />
        )}
      </Sheet>
      <Sheet label="Tag editor" onClose={closeAction}>
        {type === 'edit' && <TagEditor tag={tag} tags={tags} onClose={closeAction} />}
      </Sheet>
      <Sheet label="Merge into" isTall onClose={closeAction}>
        {type === 'chooseTarget' && (
          <TagPicker
            title={`Merge “${tag.name}” into…`}
            tags={tags.filter(({ id }) => id !== tag.id)}
            onPressTag={(chosenTag) => onChangeAction({ type: 'merge', tag, targetTag: chosenTag })}
            onClose={closeAction}
          />
        )}
      </Sheet>
      {type === 'merge' && (
        <MergeTagsDialog sourceTag={tag} targetTag={targetTag} onClose={closeAction} />
      )}
      {type === 'delete' && <DeleteTagDialog tag={tag} onClose={closeAction} />}
    </>
  );
}
