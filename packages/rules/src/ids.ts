import { parse, v5 } from 'uuid';

import type { MarkKey, SessionKey } from './rows';

// Part of the stored format: changing it would give every session and mark another id.
const NAMESPACE = parse('b7d1c6a2-53f0-4e8b-9a47-1c2e60d9f3a5');
const utf8 = new TextEncoder();

export function sessionKeyOf({ roomId, date }: SessionKey): string {
  return `${roomId}/${date}`;
}

export function markKeyOf({ roomId, date, participantId }: MarkKey): string {
  return `${roomId}/${date}/${participantId}`;
}

export function sessionIdOf(session: SessionKey): string {
  return v5(utf8.encode(sessionKeyOf(session)), NAMESPACE);
}

export function markIdOf(mark: MarkKey): string {
  return v5(utf8.encode(markKeyOf(mark)), NAMESPACE);
}
