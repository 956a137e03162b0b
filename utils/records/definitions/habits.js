import { MAX_LENGTH, MAX_STORED } from '../../../constants/limits.js';

export const habits = {
  noun: 'a habit',
  isExported: true,
  isAlwaysListed: true,
  unique: {
    keyOf: ({ status }) => (status === 'active' ? status : null),
    clash: () => 'it has more than one active habit',
  },

  shape: ({
    z,
    id,
    text,
    filledText,
    list,
    day,
    instant,
    clockTime,
    proposalType,
    followUpSubject,
  }) =>
    z.object({
      id,
      name: filledText(MAX_LENGTH.name),
      minimumVersion: filledText(MAX_LENGTH.minimum),
      fullVersion: z.nullish(text(MAX_LENGTH.minimum)),
      status: z.enum(['active', 'archived']),
      createdAt: instant,
      archivedAt: z.nullish(instant),
      reflection: z.nullish(text(MAX_LENGTH.reflection)),
      reminderTime: z.nullish(clockTime),
      timezone: filledText(100),
      startDate: z.nullish(day),
      endDate: z.nullish(day),
      setAside: z.nullish(z.boolean()),
      breaks: z.nullish(list(z.object({ firstDay: day, lastDay: day }), MAX_STORED.breaks)),
      zoneSwitchDate: z.nullish(day),
      memories: z.nullish(
        list(
          z.object({
            id,
            text: text(MAX_LENGTH.memory),
            createdAt: instant,
            userId: z.nullish(id),
          }),
          MAX_STORED.list,
        ),
      ),
      declines: z.nullish(
        list(z.object({ type: proposalType, versionId: id, decidedAt: instant }), MAX_STORED.list),
      ),
      flaggedAt: z.nullish(instant),
      followedUp: z.nullish(z.partialRecord(followUpSubject, id)),
    }),
};
