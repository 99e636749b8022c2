import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ChipField } from '@/components/editor/ChipField';
import { PictureButton } from '@/components/editor/PictureButton';
import { PictureSheet } from '@/components/editor/PictureSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES } from '@/constants/theme';
import { GAME_LIMITS } from '@/domain/games/schema';
import { getPictureLabel, type PictureId } from '@/domain/pictures';

import type { SectionProps } from './sections';

const CATCH_FIELDS = [
  { name: 'catcherPictureId', label: 'Catcher' },
  { name: 'hazardPictureId', label: 'Picture to dodge' },
] as const;

export function PicturesCard({
  engine,
  form,
  errors,
  onChange,
}: SectionProps & { engine: keyof typeof GAME_LIMITS.pictureCount }): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const { pictureIds } = form;
  const { min, max } = GAME_LIMITS.pictureCount[engine];

  const togglePicture = (pictureId: PictureId): void =>
    onChange({
      pictureIds: pictureIds.includes(pictureId)
        ? pictureIds.filter((id) => id !== pictureId)
        : [...pictureIds, pictureId],
    });
  const openPicker = (): void => {
    Keyboard.dismiss();
    setIsPicking(true);
  };

  return (
    <Card>
      <ChipField label={`Pictures (${min} to ${max})`} error={errors.pictureIds}>
        {pictureIds.map((pictureId) => (
          <Touchable
            key={pictureId}
            label={`Remove ${getPictureLabel(pictureId)}`}
            onPress={() => togglePicture(pictureId)}
          >
            <PictureCircle pictureId={pictureId} tint="violet" size={SIZES.control} />
            <View style={styles.removeIcon}>
              <Icon name="close-circle" size={18} color="textSecondary" />
            </View>
          </Touchable>
        ))}
      </ChipField>
      <Button label="Choose pictures" icon="images" tone="neutral" size="small" onPress={openPicker} />
      {engine === 'fallingCatch' &&
        CATCH_FIELDS.map(({ name, label }) => (
          <ChipField key={name} label={label} error={errors[name]}>
            <PictureButton
              label={label}
              text=""
              pictureId={form[name]}
              isInvalid={name in errors}
              onChange={(pictureId) => onChange({ [name]: pictureId })}
            />
          </ChipField>
        ))}
      {isPicking && (
        <PictureSheet
          title={`Choose ${min} to ${max} (${pictureIds.length} so far)`}
          text={`${form.title} ${form.topicId ?? ''}`}
          selectedIds={pictureIds}
          onSelect={togglePicture}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  removeIcon: { position: 'absolute', top: -2, right: -2 },
});
