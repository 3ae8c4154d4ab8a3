/** The header in which every API request names the wire format that its app speaks. */
export const FORMAT_HEADER = 'dealbook-format';

export const FORMAT_VERSION = 1;
