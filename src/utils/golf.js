export const GENDERS = ['woman', 'man'];

export const SKILL_LEVELS = ['beginner', 'intermediate', 'advanced'];

export const PURPOSES = [
  'round_partner',
  'competition_mates',
  'golf_friend',
  'serious_relationship',
];

export const SLOTS = ['am', 'pm', 'full'];

export const MINIMUM_AGE = 18;

export const AVERAGE_SCORE_RANGE = { min: 60, max: 150 };
