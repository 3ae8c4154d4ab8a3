import {
  contactFormSchema,
  type ContactEntry,
  type TypedContact,
} from '@dealbook/domain/contacts/contact-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

export type ContactFormApi = UseFormReturn<TypedContact, unknown, ContactEntry>;

export function useContactForm(defaultValues: TypedContact): ContactFormApi {
  return useForm({ defaultValues, resolver: zodResolver(contactFormSchema), mode: 'onTouched' });
}
