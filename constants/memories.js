/** A memory that starts with one of these answers a question about one habit, and stays with it. */
export const HABIT_MEMORY_PREFIXES = { why: 'Why: ', obstacle: 'Obstacle: ' };
