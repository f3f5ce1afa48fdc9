const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
    let remainder = byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
        remainder = remainder & 1 ? 0xedb88320 ^ (remainder >>> 1) : remainder >>> 1;
    }
    return remainder;
});

/** The unsigned CRC-32 that PNG and ZIP use. */
export function computeCrc32(bytes) {
    let crc = -1;
    for (let index = 0, { length } = bytes; index < length; index += 1) {
        crc = CRC_TABLE[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
    }
    return ~crc >>> 0;
}
