import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, Notice, Sheet } from '../../../components';
import { usePlatform } from '../../../platform';

function PickerNotice({ source, status }) {
  const { t } = useTranslation('photos');
  const { openSystemSettings } = usePlatform();

  switch (status) {
    case 'permission_denied':
      return (
        <Notice
          tone="warning"
          title={t(`sources.${source}.deniedTitle`)}
          message={t(`sources.${source}.deniedMessage`)}
          actionLabel={t('openSettings')}
          onAction={openSystemSettings}
        />
      );
    case 'camera_unavailable':
      return <Notice tone="warning" message={t('cameraUnavailable')} />;
    case 'failed':
      return <Notice tone="warning" message={t('pickerFailed')} />;
    default:
      return null;
  }
}

function PhotoSources({ selectionLimit, cameraType, onPick }) {
  const { t } = useTranslation('photos');
  const { imagePicker, crashReporter } = usePlatform();
  const [lastAttempt, setLastAttempt] = useState(null);
  const isPicking = lastAttempt?.status === 'picking';

  async function pickImages(source, launchPicker) {
    setLastAttempt({ source, status: 'picking' });
    const { status, images } = await launchPicker().catch((error) => {
      crashReporter.reportError(error);
      return { status: 'failed' };
    });
    setLastAttempt({ source, status });
    if (status === 'picked') {
      onPick(images);
    }
  }

  return (
    <>
      <PickerNotice {...lastAttempt} />
      <ListSection>
        <ListRow
          icon="camera-outline"
          title={t('sources.camera.action')}
          isDisabled={isPicking}
          onPress={() => pickImages('camera', () => imagePicker.takePhoto({ cameraType }))}
        />
        <ListRow
          icon="image-multiple-outline"
          title={t('sources.library.action')}
          isDisabled={isPicking}
          onPress={() =>
            pickImages('library', () => imagePicker.pickFromLibrary({ selectionLimit }))
          }
        />
      </ListSection>
    </>
  );
}

/** Offers the camera and the photo library. It stays open when either fails, to offer the other. */
export function PhotoSourceSheet({
  selectionLimit = 1,
  cameraType = 'back',
  onPick,
  onClose,
  ...sheetProps
}) {
  function handlePick(images) {
    onClose();
    onPick(images);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <PhotoSources selectionLimit={selectionLimit} cameraType={cameraType} onPick={handlePick} />
    </Sheet>
  );
}
