import { StyleSheet, View } from 'react-native';

import { setProfilePhoto } from '../../api/account';
import { showErrorToast } from '../../hooks/common/showErrorToast';
import { useImageUpload } from '../../hooks/media/useImageUpload';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useServerMutation } from '../../hooks/sync/useServerMutation';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { PersonAvatar } from '../common/PersonAvatar';

export function ProfilePhoto() {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { pickAndUploadImage, isUploading } = useImageUpload();
  const mutation = useServerMutation(setProfilePhoto);
  const isBusy = isUploading || mutation.isPending;

  function savePhoto(mediaId: string | null): void {
    const onError = (error: Error) => showErrorToast('Couldn’t change your photo', error);
    mutation.mutate({ media_id: mediaId }, { onError });
  }

  async function choosePhoto(): Promise<void> {
    const media = await pickAndUploadImage();
    if (media) savePhoto(media.id);
  }

  return (
    <View style={styles.column}>
      <PersonAvatar person={user} size={80} />
      <View style={styles.buttons}>
        <Button
          label={user.photo_url ? 'Change photo' : 'Add photo'}
          variant="tint"
          size="pill"
          isBusy={isBusy}
          isDisabled={!isOnline}
          onPress={() => void choosePhoto()}
        />
        {user.photo_url ? (
          <Button
            label="Remove"
            aria-label="Remove photo"
            variant="neutral"
            size="pill"
            isDisabled={!isOnline || isBusy}
            onPress={() => savePhoto(null)}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
