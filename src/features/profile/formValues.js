/** Builds the form's values from the fields that `profile` has. Numbers are edited as text. */
export function buildFormValues({
  nickname = '',
  gender = '',
  birthDate,
  prefecture = '',
  skillLevel = '',
  averageScore,
  yearsPlaying,
  purposes = [],
  bio = '',
  photos = [],
}) {
  return {
    nickname,
    gender,
    birthDate,
    prefecture,
    skillLevel,
    averageScore: String(averageScore ?? ''),
    yearsPlaying: String(yearsPlaying ?? ''),
    purposes,
    bio,
    photoKeys: photos.map(({ key }) => key),
  };
}
