import { router } from 'expo-router';

export const openSmallerForms = () =>
  router.navigate({ pathname: '/habit/edit', params: { size: 'smaller' } });
