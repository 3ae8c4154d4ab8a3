export const otherTab = {
  title: 'Deal Book is open in another tab',
  message: 'Carry on there, or close that tab and your book opens here.',
} as const;
