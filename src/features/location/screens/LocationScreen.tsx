import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { SheetLayout } from '../../../components/SheetLayout';
import { TextField } from '../../../components/TextField';
import { MAX_PLACE_NAME_LENGTH } from '../../../models/Location';
import { spacing } from '../../../theme';
import { PositionStatus } from '../components/PositionStatus';
import { useLocationEditor } from '../hooks/useLocationEditor';

export function LocationScreen(): ReactElement {
  const { t } = useTranslation();
  const editor = useLocationEditor();
  return (
    <SheetLayout title={t('attachments.location.title')}>
      <PositionStatus lookup={editor.lookup} />
      <TextField
        label={t('attachments.location.nameLabel')}
        placeholder={t('attachments.location.namePlaceholder')}
        hint={t('attachments.location.nameLength', {
          length: editor.placeName.length,
          maxLength: MAX_PLACE_NAME_LENGTH,
        })}
        value={editor.placeName}
        maxLength={MAX_PLACE_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={editor.changePlaceName}
        onSubmitEditing={editor.canSave ? editor.saveAndClose : undefined}
      />
      <View style={styles.actions}>
        <Button
          label={t('ui.cancel')}
          variant="secondary"
          onPress={editor.cancelAndClose}
          style={styles.button}
        />
        <Button
          label={t('attachments.location.save')}
          disabled={!editor.canSave}
          onPress={editor.saveAndClose}
          style={styles.button}
        />
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  // One row, so that the sheet fits above the keyboard of a small phone.
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
