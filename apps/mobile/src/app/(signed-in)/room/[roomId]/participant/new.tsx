import type { ReactElement } from 'react';

import { ParticipantEditor } from '@/components/participants/participant-editor';

export default function NewParticipantScreen(): ReactElement {
  return <ParticipantEditor />;
}
