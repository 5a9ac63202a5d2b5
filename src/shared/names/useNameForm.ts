import { useController, useForm } from 'react-hook-form';
import { createServiceContext } from '../state/createServiceContext';
import { displayNameSchema, type NameError } from './displayName';

function validateName(text: string): string | undefined {
  return displayNameSchema.safeParse(text).error?.issues[0]?.message;
}

/** Unsaved text by form key, so that leaving a screen does not lose what was typed. */
export type NameDrafts = Map<string, string>;

export const [NameDraftsContext, useNameDrafts] =
  createServiceContext<NameDrafts>('NameDraftsContext');

export interface NameForm {
  text: string;
  error: NameError | undefined;
  isValid: boolean;
  changeText(text: string): void;
  /** Calls `onValid` with the normalized name, or shows the validation error. */
  submitName(onValid: (displayName: string) => void): void;
  discardDraft(): void;
}

export function useNameForm(draftKey: string, initialName: string): NameForm {
  const drafts = useNameDrafts();
  const { control, trigger } = useForm({
    mode: 'onChange',
    defaultValues: { displayName: drafts.get(draftKey) ?? initialName },
  });
  const { field, fieldState, formState } = useController({
    control,
    name: 'displayName',
    rules: { validate: validateName },
  });

  return {
    text: field.value,
    error: fieldState.error?.message as NameError | undefined,
    isValid: formState.isValid,
    changeText(text) {
      drafts.set(draftKey, text);
      field.onChange(text);
    },
    submitName(onValid) {
      // The form's handleSubmit would validate asynchronously and render the screen once more.
      const result = displayNameSchema.safeParse(field.value);
      if (result.success) onValid(result.data);
      else void trigger();
    },
    discardDraft: () => void drafts.delete(draftKey),
  };
}
