import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import { z } from 'zod';

import { defineStoredValue, DEVICE_SCOPE } from '@/services/deviceStorage';

const settingsSchema = z.object({
  isUppercase: z.boolean(),
  isLowSaturation: z.boolean(),
  isSoundMuted: z.boolean(),
});

export type AccessibilitySettings = z.infer<typeof settingsSchema>;

interface AccessibilityContextValue {
  settings: AccessibilitySettings;
  /** Applies `changes` at once; rejects when they cannot be stored. */
  updateSettings: (changes: Partial<AccessibilitySettings>) => Promise<void>;
}

const DEFAULT_SETTINGS = { isUppercase: false, isLowSaturation: false, isSoundMuted: false };
const storedSettings = defineStoredValue('accessibility', 1, settingsSchema);

const AccessibilityContext = createContext<AccessibilityContextValue>({
  settings: DEFAULT_SETTINGS,
  updateSettings: () => Promise.reject(new Error('updateSettings requires an AccessibilityProvider.')),
});

export function AccessibilityProvider({ children }: { children: ReactNode }): ReactNode {
  const [settings, setSettings] = useState<AccessibilitySettings>(DEFAULT_SETTINGS);

  useEffect(() => {
    void storedSettings.read(DEVICE_SCOPE).then((stored) => stored && setSettings(stored));
  }, []);

  const value = useMemo<AccessibilityContextValue>(
    () => ({
      settings,
      updateSettings: (changes) => {
        const nextSettings = { ...settings, ...changes };
        setSettings(nextSettings);
        return storedSettings.write(DEVICE_SCOPE, nextSettings);
      },
    }),
    [settings],
  );

  return <AccessibilityContext value={value}>{children}</AccessibilityContext>;
}

export function useAccessibility(): AccessibilityContextValue {
  return useContext(AccessibilityContext);
}
