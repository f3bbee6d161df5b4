export const pause = {
  title: 'Pause online orders',
  length: 'For how long',
  lengths: { halfHour: '30 minutes', hour: '1 hour', today: 'Rest of today', untilDay: 'Until a day', asItIs: 'As it is' },
  day: 'First day with orders again',
  dayPassed: 'Choose a day after today.',
  resumes: 'Orders start again: {{time}}.',
  message: 'Message for buyers',
  effect: 'Buyers still see your store, and can order for after the pause. Your own orders and the POS go on.',
  start: 'Pause orders',
  banner: 'Online orders are paused until {{time}}',
  resume: 'Resume',
  resumed: 'Online orders are back on',
} as const;
