/** Habits that fill the editor in one tap. Each minimum takes about two minutes or less. */
export const STARTER_HABITS = [
  { name: 'Read', minimumVersion: '1 page', fullVersion: '20 pages' },
  { name: 'Walk', minimumVersion: 'Walk for 2 minutes', fullVersion: 'Walk for 30 minutes' },
  { name: 'Meditate', minimumVersion: '3 slow breaths', fullVersion: 'Sit for 10 minutes' },
  { name: 'Write', minimumVersion: '1 sentence', fullVersion: '500 words' },
  { name: 'Get stronger', minimumVersion: '2 push-ups', fullVersion: '3 sets of 10 push-ups' },
  { name: 'Stretch', minimumVersion: '1 stretch', fullVersion: 'Stretch for 10 minutes' },
  { name: 'Drink water', minimumVersion: '1 glass of water', fullVersion: '6 glasses of water' },
  { name: 'Journal', minimumVersion: '1 line about today', fullVersion: '1 page' },
  { name: 'Learn a language', minimumVersion: '3 flashcards', fullVersion: '1 whole lesson' },
  { name: 'Tidy up', minimumVersion: 'Put 1 thing away', fullVersion: 'Tidy for 15 minutes' },
  { name: 'Play music', minimumVersion: 'Play for 2 minutes', fullVersion: 'Play for 20 minutes' },
  { name: 'Floss', minimumVersion: '1 tooth', fullVersion: 'Every tooth' },
];
