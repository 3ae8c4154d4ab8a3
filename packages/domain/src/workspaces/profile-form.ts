import { z } from 'zod';
import { parseGstin, typedTaxIdSchema } from '../bills/gstin';
import { formatPhone, typedPhoneSchema } from '../contacts/phone';
import { profileSchema, type Profile } from './profile';

/** A name and a bank's handle, as in `kothari.brokers@okaxis`. */
const UPI_ID = /^[\w.-]+@[a-z][a-z0-9.]*$/i;

const typedUpiIdSchema = z
  .string()
  .transform((text): string | null => text.replace(/\s/g, ''))
  .pipe(profileSchema.shape.upiId)
  .refine((id) => id === null || UPI_ID.test(id), 'upi.invalid');

export const profileFormSchema = profileSchema
  .omit({ brokerage: true })
  .extend({ phone: typedPhoneSchema, taxId: typedTaxIdSchema, upiId: typedUpiIdSchema })
  // A bill with GST must carry the GSTIN, whose state also decides which tax it is.
  .refine(({ gstRegistered, taxId }) => !gstRegistered || parseGstin(taxId) !== null, {
    path: ['taxId'],
    error: 'gstin.required',
  });

/** The profile as it stands in the form's fields. */
export type TypedProfile = z.input<typeof profileFormSchema>;

/** The part of the profile that the form sets. */
export type ProfileEntry = z.output<typeof profileFormSchema>;

export function typedProfile(profile: Profile): TypedProfile {
  return {
    firmName: profile.firmName,
    addressLine: profile.addressLine ?? '',
    phone: profile.phone === null ? '' : formatPhone(profile.phone),
    taxId: profile.taxId ?? '',
    signature: profile.signature ?? '',
    messageLanguage: profile.messageLanguage,
    gstRegistered: profile.gstRegistered,
    bankDetails: profile.bankDetails ?? '',
    upiId: profile.upiId ?? '',
  };
}
