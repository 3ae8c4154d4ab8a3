// The app's router decodes a parameter twice, which would turn "12%25" into "12%".
const PERCENT_IN_ADDRESS = '％';

/** A user's text as a parameter of a screen's address. */
export function toAddressText(text: string): string {
  return text.replaceAll('%', PERCENT_IN_ADDRESS);
}

export function fromAddressText(parameter: string | string[] | undefined): string | undefined {
  return [parameter].flat().find(Boolean)?.replaceAll(PERCENT_IN_ADDRESS, '%');
}
