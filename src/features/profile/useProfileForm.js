import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../api/useFormSubmit';
import { useSaveProfile } from './ownProfileQueries';
import { profileRequestSchema } from './validation';

/**
 * The form of Profile Setup and the profile editor. Its `photoKeys` field follows `photos`, with
 * null for a photo that is not uploaded.
 */
export function useProfileForm(defaultValues, photos) {
  const saveProfile = useSaveProfile();
  const form = useForm({ resolver: yupResolver(profileRequestSchema), defaultValues });
  const { getFieldState, setValue, subscribe, trigger } = form;
  const submitForm = useFormSubmit(form, (request) => saveProfile.mutateAsync(request));

  useEffect(() => {
    const photoKeys = photos.map(({ key }) => key ?? null);
    setValue('photoKeys', photoKeys, { shouldDirty: true });
  }, [photos, setValue]);

  // react-hook-form revalidates a changed field only after a submit, not after a step's `trigger`.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          if (name && getFieldState(name).invalid) {
            trigger(name);
          }
        },
      }),
    [getFieldState, subscribe, trigger],
  );

  return { form, submitForm, isSaved: saveProfile.isSuccess };
}
