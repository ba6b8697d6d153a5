import { foldText, participantForm, REMOVED_LABEL, type Participant } from '@qr-attendance/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useRoom } from '@/components/rooms/hooks';
import { Button } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { InputField } from '@/components/ui/input-field';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { leaveTo } from '@/components/ui/page-heading';
import { Panel } from '@/components/ui/panel';
import { toastOnSave } from '@/components/ui/toast';
import { useEditor } from '@/components/ui/use-editor';
import { useInRoom } from '@/lib/store/hooks';
import { useWorkspace } from '@/lib/workspace/hooks';

import { ParticipantCard } from './participant-card';

function hasNamesake(others: Participant[], name: string): boolean {
  const wanted = foldText(name.trim());
  return others.some((other) => foldText(other.name) === wanted);
}

/** Without `person`, it adds one. */
export function ParticipantEditor({ person }: { person?: Participant }): ReactElement {
  const room = useRoom();
  const { actions } = useWorkspace();
  const others = useInRoom(room.id, (contents) => contents.participants()).filter(
    ({ id }) => id !== person?.id,
  );
  const { control, dirty, saving, saveAndLeave, saveAndStay } = useEditor({
    schema: participantForm.superRefine(({ externalId }, context) => {
      // Two devices can add one ID offline; that must not block an edit of something else.
      if (!externalId || externalId === person?.externalId) return;
      const holder = others.find((other) => other.externalId === externalId);
      if (holder)
        context.addIssue({
          code: 'custom',
          path: ['externalId'],
          message: `${holder.name} already has this ID`,
        });
    }),
    stored: {
      name: person?.name ?? '',
      externalId: person?.externalId ?? '',
      notes: person?.notes ?? '',
    },
    async write(form, changed) {
      const done =
        changed?.name && hasNamesake(others, form.name)
          ? `Saved: another ${form.name} is in this room`
          : 'Participant saved';
      if (!person) return toastOnSave(actions.addParticipant(room.id, form), done);
      return !changed || toastOnSave(actions.editParticipant(room.id, person.id, changed), done);
    },
  });
  const repeated = hasNamesake(others, useWatch({ control, name: 'name' }));
  const parent = `/room/${room.id}` as const;
  const save = (): void => saveAndLeave(() => leaveTo(parent));

  function reprint({ id }: Participant): void {
    saveAndStay(() => router.push(`/room/${room.id}/print?participantId=${id}`));
  }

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
          caution={
            repeated
              ? 'Someone in this room already has this name. An external ID tells them apart.'
              : undefined
          }
          autoFocus={!person}
          autoCapitalize="words"
          autoCorrect={false}
          onSubmitEditing={save}
        />
        <InputField
          control={control}
          name="externalId"
          label="External ID"
          hint="Optional, such as an enrollment number"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={save}
        />
        <InputField control={control} name="notes" label="Notes" hint="Optional" multiline />
      </Panel>
      <Button label="Save" busy={saving} onPress={save} />
      {person && (
        <>
          <ParticipantCard person={person} unsaved={dirty} onReprint={() => reprint(person)} />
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
