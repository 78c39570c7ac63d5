export function parseHex(hex: string) {
  return Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
}
