export const DIFFICULTY_LABELS = { 1: 'Easy', 2: 'Light', 3: 'Okay', 4: 'Hard', 5: 'Very hard' };

export const DIFFICULTIES = [1, 2, 3, 4, 5];

export const TIME_OF_DAY_LABELS = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
  night: 'Night',
};

export const TIMES_OF_DAY = Object.keys(TIME_OF_DAY_LABELS);
