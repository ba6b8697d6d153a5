import { zodResolver } from '@hookform/resolvers/zod';
import { participantForm, REMOVED_LABEL, type Participant } from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useRoom } from '@/components/rooms/room-context';
import { Button } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { InputField } from '@/components/ui/input-field';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { leaveTo } from '@/components/ui/page-heading';
import { Panel } from '@/components/ui/panel';
import { toastOnSave } from '@/components/ui/toast';
import { useEditorExit } from '@/components/ui/use-editor-exit';
import { useWorkspace } from '@/lib/workspace/hooks';

import { ParticipantCard } from './participant-card';

/** Without `person`, it adds one. */
export function ParticipantEditor({ person }: { person?: Participant }): ReactElement {
  const room = useRoom();
  const { actions } = useWorkspace();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(participantForm),
    defaultValues: {
      name: person?.name ?? '',
      externalId: person?.externalId ?? '',
      notes: person?.notes ?? '',
    },
  });
  const exit = useEditorExit(formState.isDirty);
  const parent = `/room/${room.id}` as const;

  const save = handleSubmit(async (form) => {
    const saving: Promise<unknown> = person
      ? actions.editParticipant(room.id, person.id, form)
      : actions.addParticipant(room.id, form);
    if (await toastOnSave(saving, 'Participant saved')) exit(() => leaveTo(parent));
  });

  function toggleActive({ id, active }: Participant): void {
    void toastOnSave(
      actions.setActive(room.id, id, !active),
      active ? 'Participant deactivated' : 'Participant reactivated',
    );
  }

  async function remove({ id, name }: Participant): Promise<void> {
    const agreed = await askToConfirm({
      title: `Delete ${name}?`,
      message: `Their name, external ID and notes will be erased and their card will stop working. Past marks stay in reports as “${REMOVED_LABEL}”.`,
      yes: 'Delete',
      destructive: true,
    });
    if (
      agreed &&
      (await toastOnSave(actions.deleteParticipant(room.id, id), 'Participant deleted'))
    )
      leaveTo(parent);
  }

  return (
    <Page
      narrow
      overline={room.name}
      title={person ? 'Edit participant' : 'Add participant'}
      closeTo={parent}
    >
      {person?.active === false && (
        <Notice
          tone="grey"
          title="Inactive"
          detail="Their card is refused, and new sessions leave them out."
        />
      )}
      <Panel>
        <InputField
          control={control}
          name="name"
          label="Name"
          autoFocus={!person}
          autoCapitalize="words"
          autoCorrect={false}
          onSubmitEditing={() => save()}
        />
        <InputField
          control={control}
          name="externalId"
          label="External ID"
          hint="Optional, such as an enrollment number"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => save()}
        />
        <InputField control={control} name="notes" label="Notes" hint="Optional" multiline />
      </Panel>
      <Button label="Save" busy={formState.isSubmitting} onPress={save} />
      {person && (
        <>
          <ParticipantCard person={person} />
          <Button
            look="soft"
            label={person.active ? 'Deactivate' : 'Reactivate'}
            onPress={() => toggleActive(person)}
          />
          <Button look="danger" label="Delete" onPress={() => remove(person)} />
        </>
      )}
    </Page>
  );
}
