import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import { type GroupContent, groupContentSchema } from '@/domain/groups/schema';
import { screenGroupText } from '@/domain/groups/screenGroupText';
import { BLOCK_MESSAGES } from '@/domain/screening/messages';
import { screenText } from '@/domain/screening/screenText';
import { useTextScreening } from '@/hooks/useTextScreening';
import { useCreateGroupMutation } from '@/store/groupsApi';

const TEXT_FIELDS = ['name', 'topic', 'description'] as const;

type FieldErrors = Partial<Record<keyof GroupContent, string>>;

interface GroupForm {
  groupId: string;
  values: GroupContent;
  fieldErrors: FieldErrors;
  hasText: boolean;
  request: { isUninitialized: boolean; isLoading: boolean; isSuccess: boolean; error?: unknown };
  setValue: <Field extends keyof GroupContent>(field: Field, value: GroupContent[Field]) => void;
  submitForm: () => void;
}

function findBlockMessage(text: string): string | undefined {
  const result = screenText(text);
  if (result.verdict !== 'block') return undefined;
  const { title, hint } = BLOCK_MESSAGES[result.category];
  return `${title}. ${hint}`;
}

function findFieldErrors(values: GroupContent): FieldErrors {
  const { error } = groupContentSchema.safeParse(values);
  const schemaErrors = error && z.flattenError(error).fieldErrors;
  return Object.fromEntries(
    TEXT_FIELDS.map((field) => [field, schemaErrors?.[field]?.[0] ?? findBlockMessage(values[field])]),
  );
}

export function useGroupForm(): GroupForm {
  const [groupId] = useState(() => generateUuid());
  const [values, setValues] = useState<GroupContent>({
    name: '',
    topic: '',
    description: '',
    iconId: 'dragon',
  });
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});
  const [createGroup, request] = useCreateGroupMutation();
  const acceptScreening = useTextScreening();

  return {
    groupId,
    values,
    fieldErrors,
    hasText: TEXT_FIELDS.some((field) => values[field].trim() !== ''),
    request,
    setValue: (field, value) => {
      setValues((previous) => ({ ...previous, [field]: value }));
      setFieldErrors((previous) => ({ ...previous, [field]: undefined }));
    },
    submitForm: () => {
      const errors = findFieldErrors(values);
      setFieldErrors(errors);
      if (Object.values(errors).some(Boolean)) return;
      if (acceptScreening(screenGroupText(values))) void createGroup({ groupId, ...values });
    },
  };
}
