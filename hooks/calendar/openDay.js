import { router } from 'expo-router';

export const openDay = (habitId, date) =>
  router.navigate({ pathname: '/day/[habitId]/[date]', params: { habitId, date } });
