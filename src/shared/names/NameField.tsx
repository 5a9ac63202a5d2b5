import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../components/TextField';
import { countNameCharacters, MAX_NAME_LENGTH } from './displayName';
import type { NameForm } from './useNameForm';

interface NameFieldProps {
  form: NameForm;
  onSubmit: () => void;
  isReadOnly?: boolean;
}

/** Sets no `maxLength`, which counts UTF-16 code units and would cut an emoji in half. */
export function NameField({ form, onSubmit, isReadOnly }: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      autoFocus
      autoCapitalize="words"
      enterKeyHint="done"
      label={t('nameField.label')}
      placeholder={t('nameField.placeholder')}
      value={form.text}
      suffix={`${countNameCharacters(form.text)}/${MAX_NAME_LENGTH}`}
      error={form.error && t(`nameField.errors.${form.error}`, { max: MAX_NAME_LENGTH })}
      readOnly={isReadOnly}
      onChangeText={form.changeText}
      onSubmitEditing={onSubmit}
    />
  );
}
