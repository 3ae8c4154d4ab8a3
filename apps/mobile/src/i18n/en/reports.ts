export const reports = {
  period: {
    title: 'Period',
    year: 'Year {{year}}',
    earlierYear: 'Earlier year',
    laterYear: 'Later year',
    from: 'From',
    to: 'To',
    backwards: 'This is before the first date',
    useDates: 'Use these dates',
  },
} as const;
