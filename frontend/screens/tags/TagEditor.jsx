import { zodResolver } from '@hookform/resolvers/zod';
import { getNextTagColor } from '@tuckreel/core/tags/palette.js';
import { MAX_TAG_NAME_LENGTH, normalizeTagName, tagInputSchema } from '@tuckreel/core/tags/tag.js';
import { countCharacters } from '@tuckreel/core/text/userText.js';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../../components/Button.jsx';
import { ButtonRow } from '../../components/ButtonRow.jsx';
import { FormTextField } from '../../components/FormTextField.jsx';
import { SheetHeader } from '../../components/overlays/SheetHeader.jsx';
import { Section } from '../../components/Section.jsx';
import { ColorSwatches } from '../../components/tags/ColorSwatches.jsx';
import { TagChip } from '../../components/tags/TagChip.jsx';
import { useSaveTag } from '../../hooks/useTags.js';
import { describeError } from '../../messages/describeError.js';

/** Edits `tag`, or creates a tag when it is absent. */
export function TagEditor({ tag, tags, onClose }) {
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(tagInputSchema),
    defaultValues: { name: tag?.name ?? '', color: tag?.color ?? getNextTagColor(tags) },
  });
  const { name, color } = useWatch({ control });
  const normalizedName = normalizeTagName(name);
  const saveTag = useSaveTag(tag?.id);

  const submitForm = handleSubmit((values) => {
    saveTag.mutate(values, {
      onSuccess: onClose,
      onError: (error) => setError('name', { message: describeError(error) }),
    });
  });

  return (
    <>
      <SheetHeader title={tag ? 'Edit tag' : 'New tag'}>
        <View className="flex-1 flex-row justify-end" testID="tag-preview">
          <TagChip tag={{ name: normalizedName || 'Preview', color }} />
        </View>
      </SheetHeader>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        counter={`${countCharacters(normalizedName)}/${MAX_TAG_NAME_LENGTH}`}
        autoFocus={!tag}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Section title="Colour">
        <ColorSwatches value={color} onChange={(value) => setValue('color', value)} />
      </Section>
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button
          label={tag ? 'Save' : 'Create'}
          disabled={saveTag.isPending || saveTag.isSuccess}
          onPress={submitForm}
        />
      </ButtonRow>
    </>
  );
}
