/** Bytes from the device's cryptographic generator. */
export type RandomBytes = (count: number) => Uint8Array;
