export const settings = {
  business: 'आपकी फ़र्म',
  yours: 'आप और आपका डेटा',
};
