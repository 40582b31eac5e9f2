import { useTranslation } from 'react-i18next';

import { UploadGrid } from '../../photos/components/UploadGrid';
import { ScrollTargetField } from '../components/ScrollTargetField';

const MAX_PHOTO_COUNT = 6;

export function PhotosField({ control, scrollRef, uploads }) {
  const { t } = useTranslation('profile');

  return (
    <ScrollTargetField control={control} name="photoKeys" scrollRef={scrollRef}>
      {({ error }) => (
        <UploadGrid
          uploads={uploads}
          limit={MAX_PHOTO_COUNT}
          error={error}
          hint={t('fields.photosHint')}
          hasMainPhoto
          hasAllSlots
        />
      )}
    </ScrollTargetField>
  );
}
