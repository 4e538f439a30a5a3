const FINAL_TEXT_FRAME = 0x81;
const LENGTH_IN_16_BITS = 126;
const LENGTH_IN_64_BITS = 127;

function getHeaderLength(payloadLength: number): number {
  if (payloadLength < LENGTH_IN_16_BITS) return 2;
  return payloadLength <= 0xffff ? 4 : 10;
}

/**
 * Encodes a server's text frame (RFC 6455, section 5.2). `ws` encodes once per recipient; these
 * bytes are shared by every recipient and can be concatenated into one write.
 */
export function encodeTextFrame(text: string): Buffer {
  const payloadLength = Buffer.byteLength(text);
  const headerLength = getHeaderLength(payloadLength);
  const frame = Buffer.allocUnsafe(headerLength + payloadLength);
  frame[0] = FINAL_TEXT_FRAME;
  if (headerLength === 2) {
    frame[1] = payloadLength;
  } else if (headerLength === 4) {
    frame[1] = LENGTH_IN_16_BITS;
    frame.writeUInt16BE(payloadLength, 2);
  } else {
    frame[1] = LENGTH_IN_64_BITS;
    frame.writeBigUInt64BE(BigInt(payloadLength), 2);
  }
  frame.write(text, headerLength);
  return frame;
}
