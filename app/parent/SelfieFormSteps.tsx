import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorNote, showErrorToast } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { TextButton } from '@/components/ui/TextButton';
import { RADIUS } from '@/constants/theme';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { useEmailSelfieFormMutation, useSubmitSelfieFormMutation } from '@/store/parentApi';

function EmailStep({ childId }: { childId: string }): ReactNode {
  const [emailForm, { isLoading, isSuccess, error }] = useEmailSelfieFormMutation();
  return (
    <Card>
      <SettingsRow
        icon={isSuccess ? 'checkmark' : 'print'}
        tint={isSuccess ? 'green' : 'blue'}
        title="1. Print and sign"
        subtitle={isSuccess ? 'The form is in your inbox' : 'We’ll e-mail you the form'}
      />
      <ErrorNote error={error} />
      <Button
        label={isSuccess ? 'Send it again' : 'E-mail me the form'}
        tone="neutral"
        isLoading={isLoading}
        onPress={() => void emailForm({ childId })}
      />
    </Card>
  );
}

function PhotoStep({ childId }: { childId: string }): ReactNode {
  const [submitForm, { isLoading, error }] = useSubmitSelfieFormMutation();
  const camera = usePhotoSource('camera', 'back');
  const library = usePhotoSource('library');
  const [photoUri, setPhotoUri] = useState<string | null>(null);

  const pickPhoto = (source: typeof camera): void =>
    void source.pickPhoto().then(setPhotoUri, showErrorToast);

  return (
    <Card>
      <SettingsRow
        icon="camera"
        tint="pink"
        title="2. Add a photo of it"
        subtitle={photoUri ? 'Can you read the whole box?' : 'Keep the box in the middle of the picture'}
      />
      {photoUri ? (
        <>
          <Image
            source={{ uri: photoUri }}
            accessibilityLabel="Your signed form"
            cachePolicy="none"
            style={styles.photo}
          />
          <ErrorNote error={error} />
          <Button
            label="Send the form"
            isLoading={isLoading}
            onPress={() =>
              void submitForm({ childId, photoBase64: photoUri.slice(photoUri.indexOf(',') + 1) })
            }
          />
          <TextButton label="Use another photo" disabled={isLoading} onPress={() => setPhotoUri(null)} />
        </>
      ) : (
        <>
          <Button label="Take a photo" disabled={camera.isDenied} onPress={() => pickPhoto(camera)} />
          <TextButton
            label="Choose a photo"
            icon="images"
            disabled={library.isDenied}
            onPress={() => pickPhoto(library)}
          />
          {(camera.isDenied || library.isDenied) && (
            <AppText variant="caption" color="textSecondary" isCentered>
              You can allow the camera and photos for Doodlecove in this device’s settings.
            </AppText>
          )}
        </>
      )}
    </Card>
  );
}

export function SelfieFormSteps({ childId }: { childId: string }): ReactNode {
  return (
    <>
      <EmailStep childId={childId} />
      <PhotoStep childId={childId} />
      <Card>
        <SettingsRow
          icon="shield-checkmark"
          tint="green"
          title="3. We check it"
          subtitle="Then we erase the photo and e-mail you"
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.control },
});
