import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type Control, type DefaultValues } from 'react-hook-form';
import type * as z from 'zod';

import { useEditorExit } from './use-editor-exit';

type Fields = Record<string, string | null>;
type Typed = Record<string, string | null | undefined>;

type Options<Form extends Fields, Input extends Typed> = {
  schema: z.ZodType<Form, Input>;
  /** As stored now. A field that the organizer has not touched follows it. */
  stored: Input;
  /** Writes `changed`, which is null if nothing was, or the whole `form` for something new. True if it was saved. */
  write: (form: Form, changed: Partial<Form> | null) => Promise<boolean>;
};

type Editor<Form extends Fields, Input extends Typed> = {
  control: Control<Input, unknown, Form>;
  dirty: boolean;
  saving: boolean;
  /** Saves, then closes the editor with `leave`. */
  saveAndLeave: (leave: () => void) => void;
  /** Saves, then calls `next` with the editor still open. */
  saveAndStay: (next: () => void) => void;
};

/** A form over a stored row, which saves only what the organizer changed, and only once. */
export function useEditor<Form extends Fields, Input extends Typed>({
  schema,
  stored,
  write,
}: Options<Form, Input>): Editor<Form, Input> {
  // The form changes `dirtyFields` in place, which the React Compiler would not notice.
  'use no memo';
  const { control, handleSubmit, formState, reset } = useForm<Input, unknown, Form>({
    resolver: zodResolver(schema),
    defaultValues: stored as DefaultValues<Input>,
    values: stored,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
  const edited = Object.keys(formState.dirtyFields);
  const exit = useEditorExit(edited.length > 0);
  const busy = useRef(false);

  async function save(): Promise<Form | null> {
    let saved: Form | null = null;
    if (busy.current) return null;
    busy.current = true;
    await handleSubmit(async (form) => {
      const changed = Object.entries(form).filter(
        ([field, value]) => edited.includes(field) && (value ?? '') !== stored[field],
      );
      const fields = changed.length > 0 ? (Object.fromEntries(changed) as Partial<Form>) : null;
      if (await write(form, fields)) saved = form;
    })();
    busy.current = saved !== null;
    return saved;
  }

  return {
    control,
    dirty: edited.length > 0,
    saving: formState.isSubmitting,
    saveAndLeave: (leave) => void save().then((saved) => saved && exit(leave)),
    saveAndStay: (next) =>
      void save().then((saved) => {
        if (!saved) return;
        const typed = Object.entries(saved).map(([field, value]) => [field, value ?? '']);
        reset(Object.fromEntries(typed), { keepDirtyValues: false });
        busy.current = false;
        next();
      }),
  };
}
