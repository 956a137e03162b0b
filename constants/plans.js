/** What the local Billing offers. It charges no money: `price` is only a label. */
export const PLANS = [
  { id: 'monthly', title: 'Monthly', price: '£3.99 a month', days: 30 },
  { id: 'yearly', title: 'Yearly', price: '£29.99 a year', days: 365 },
];
