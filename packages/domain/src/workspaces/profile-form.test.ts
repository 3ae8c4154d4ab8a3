import { expect, test } from 'vitest';
import { profileFormSchema } from './profile-form';

const read = (typed) =>
  profileFormSchema.safeParse({
    firmName: 'Kothari Brokers',
    addressLine: '',
    phone: '',
    taxId: '',
    signature: '',
    messageLanguage: 'en',
    gstRegistered: false,
    bankDetails: '',
    upiId: '',
    ...typed,
  });

test('details are stored clean however they are typed', () => {
  const typed = { phone: '098765 43210', taxId: '27aapfu 0939f1zv', upiId: ' kothari @okaxis ' };
  expect(read({ ...typed, gstRegistered: true }).data).toMatchObject({
    addressLine: null,
    phone: '+919876543210',
    taxId: '27AAPFU0939F1ZV',
    upiId: 'kothari@okaxis',
  });
});

test.each([
  [{ firmName: ' ' }, 'firmName', 'text.required'],
  [{ taxId: '27AAPFU0939F1ZO' }, 'taxId', 'gstin.invalid'],
  [{ taxId: '27AAPFU0939F1ZO', gstRegistered: true }, 'taxId', 'gstin.invalid'],
  [{ taxId: 'AAPFU0939F', gstRegistered: true }, 'taxId', 'gstin.required'],
  [{ upiId: '9876543210' }, 'upiId', 'upi.invalid'],
])('%j is refused at its field', (typed, field, message) => {
  expect(read(typed).error.issues[0]).toMatchObject({ path: [field], message });
});
