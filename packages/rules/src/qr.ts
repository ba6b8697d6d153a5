export const QR_TOKEN_BYTES = 16;

const CARD_TEXT = /^ATT1:([0-9a-f-]{36}):([\w-]{22})$/;

export type Card = { roomId: string; qrToken: string };

/** Encodes `QR_TOKEN_BYTES` secure random bytes as 22 base64url characters. */
export function qrTokenFrom(randomBytes: Uint8Array): string {
  return btoa(String.fromCharCode(...randomBytes))
    .slice(0, 22)
    .replaceAll('+', '-')
    .replaceAll('/', '_');
}

export function cardText({ roomId, qrToken }: Card): string {
  return `ATT1:${roomId}:${qrToken}`;
}

export function readCard(text: string): Card | null {
  const match = CARD_TEXT.exec(text);
  return match && { roomId: match[1], qrToken: match[2] };
}
