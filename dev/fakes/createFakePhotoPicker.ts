import type { PhotoPicker, PhotoSource } from '@/services/photoPicker';

interface FakePhotoPicker extends PhotoPicker {
  /** The permission switches. */
  deniedSources: Set<PhotoSource>;
}

/** `choosePhoto` stands in for the system's picker: it resolves to a data URI, or to null to cancel. */
export function createFakePhotoPicker(
  choosePhoto: () => Promise<string | null> = async () => null,
): FakePhotoPicker {
  const deniedSources = new Set<PhotoSource>();
  return {
    deniedSources,
    getPermission: async (source) => (deniedSources.has(source) ? 'denied' : 'granted'),
    pickPhoto: async (source) => {
      if (deniedSources.has(source)) return { status: 'denied' };
      const photoUri = await choosePhoto();
      return photoUri === null ? { status: 'canceled' } : { status: 'picked', photoUri };
    },
    takePendingPhoto: async () => null,
  };
}
