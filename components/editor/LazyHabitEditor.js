import { lazyScreen } from '../shell/lazyScreen';

export const LazyHabitEditor = lazyScreen(() => import('./HabitEditor'), 'HabitEditor');
