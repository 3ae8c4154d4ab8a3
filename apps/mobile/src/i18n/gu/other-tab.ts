export const otherTab = {
  title: 'Deal Book બીજા ટૅબમાં ખુલ્લી છે',
  message: 'ત્યાં જ કામ કરો, અથવા તે ટૅબ બંધ કરો એટલે ચોપડો અહીં ખૂલશે.',
};
